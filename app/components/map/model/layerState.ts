import {
  boxHolds,
  type Box,
  type Instant,
  type Layer,
  type LayerKey,
  type LayerScope,
  type MapRecord,
  type TimeWindow,
} from '@city/contract';
import {formatDay, formatInstant} from '../../../common/dates';
import {compact} from '../../../common/lists';
import {formatNumber} from '../../../common/numbers';
import {noAnswer} from '../../../common/wording';
import type {Answer} from '../../../services/api/cachedQuery';
import {isOfflineFailure} from '../../../services/api/client';
import {describeGaps, missingSources} from '../../report/model/sourceLines';
import {WINDOW_NAMES} from './layerNames';

/** How one layer stands in the current view. */
export type LayerState = {
  key: LayerKey;
  /** `flawed`: there is an answer, but part of it is missing or old. */
  status: 'loading' | 'ok' | 'flawed' | 'failed' | 'offline';
  records: MapRecord[];
  /** "12 here", or why there is no such count. */
  headline: string;
  /** The dates covered. */
  scopes: string[];
  /** What went wrong, in sentences. */
  problems: string[];
  cut: boolean;
  asOf?: Instant;
};

export type LayerResult = {
  answer?: Answer<Layer>;
  error: Error | null;
  loading: boolean;
};

type Question = {view: Box; box: Box; timeWindow: TimeWindow; online: boolean};

function scopeLine(
  {name, published, period, endsAt}: LayerScope,
  timeWindow: TimeWindow,
): string {
  const end = endsAt ? formatInstant(endsAt) : period && formatDay(period.to);
  const dates = end
    ? `${WINDOW_NAMES[timeWindow].long} through ${end}`
    : 'No time filter applies';
  return compact([name, published ? dates : 'No data from the city']).join(
    ': ',
  );
}

function countLine({scopes, cut, sources}: Layer, count: number): string {
  const missing = missingSources(sources).length > 0;
  if (count > 0) {
    return `${cut || missing ? 'At least ' : ''}${formatNumber(count)} here`;
  }
  if (missing) {
    return 'Could not be checked';
  }
  if (cut) {
    return 'Zoom in';
  }
  return scopes.some(({published}) => published)
    ? 'None found here'
    : 'Not published yet';
}

const covers = (outer: Box, {south, west, north, east}: Box): boolean =>
  boxHolds(outer, {lat: south, lon: west}) &&
  boxHolds(outer, {lat: north, lon: east});

export function layerState(
  key: LayerKey,
  {answer, error, loading}: LayerResult,
  {view, box, timeWindow, online}: Question,
): LayerState {
  const layer = answer?.value;
  const known = {
    key,
    records: layer?.items.filter(record => boxHolds(view, record)) ?? [],
    scopes: layer?.scopes.map(scope => scopeLine(scope, timeWindow)) ?? [],
    cut: layer?.cut ?? false,
    asOf: layer?.fetchedAt,
    problems: [],
  };
  if (loading) {
    return {...known, status: 'loading', headline: 'Loading…'};
  }
  const offline = answer?.offline || isOfflineFailure(error);
  const count = known.records.length;
  // Offline, the device has only the last box that was loaded, which may be elsewhere.
  if (offline && (!layer || layer.cut || !covers(layer.box, box))) {
    return count > 0
      ? {
          ...known,
          status: 'offline',
          headline: `${formatNumber(count)} kept offline`,
          cut: false,
        }
      : {
          ...known,
          status: 'offline',
          headline: noAnswer(online),
          cut: false,
          scopes: [],
          asOf: undefined,
        };
  }
  const problems = compact([
    !offline && error?.message,
    ...describeGaps(layer?.sources ?? []),
  ]);
  if (!layer) {
    return {
      ...known,
      status: 'failed',
      headline: 'Could not be checked',
      problems,
    };
  }
  const status = problems.length > 0 ? 'flawed' : 'ok';
  return {
    ...known,
    status: offline ? 'offline' : status,
    headline: countLine(layer, count),
    problems,
  };
}
