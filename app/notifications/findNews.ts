import type {AlertCategory, AreaFeed, AreaRecord} from '@city/contract';
import type {AlertRecord} from '../services/storage/models/AlertModel';
import type {
  Baseline,
  Baselines,
} from '../services/storage/models/WatchAreaModel';

export type News = {category: AlertCategory; record: AlertRecord};

const identity = ({id, commonId}: AreaRecord): string => commonId ?? id;

/** Whether the baseline would hold the record, had the city published it by then. */
const isCovered = (
  {listedThrough, distanceM = 0}: AreaRecord,
  baseline: Baseline,
  radiusM: number,
): boolean =>
  listedThrough >= baseline.from &&
  (radiusM <= baseline.radiusM || distanceM < baseline.radiusM);

/** Only a complete answer starts or widens a baseline. An id is kept for as long as the feed could list it again. */
function advance(
  known: Baseline | undefined,
  {status, resumeFrom, records}: AreaFeed,
  radiusM: number,
): Baseline | undefined {
  const reach =
    status === 'complete' ? radiusM : status === 'cut' && known?.radiusM;
  if (!reach) {
    return known;
  }
  const from = known && known.from > resumeFrom ? known.from : resumeFrom;
  const seen = [
    ...Object.entries(known?.seen ?? {}),
    ...records.map(record => [identity(record), record.listedThrough] as const),
  ];
  return {
    radiusM: Math.min(radiusM, reach),
    from,
    seen: Object.fromEntries(seen.filter(([, lastDay]) => lastDay >= from)),
  };
}

/** The records that no feed of the area has shown before, and what to remember afterwards. */
export function findNews(
  before: Baselines,
  feeds: AreaFeed[],
  radiusM: number,
): {news: News[]; baselines: Baselines} {
  const seen = new Set(
    Object.values(before).flatMap(baseline => Object.keys(baseline.seen)),
  );
  const news: News[] = [];
  const baselines: Baselines = {};
  for (const feed of feeds) {
    const {key, category, name, records} = feed;
    const known = before[key];
    for (const record of records) {
      if (
        known &&
        isCovered(record, known, radiusM) &&
        !seen.has(identity(record))
      ) {
        seen.add(identity(record));
        news.push({category, record: {...record, source: name}});
      }
    }
    const next = advance(known, feed, radiusM);
    if (next) {
      baselines[key] = next;
    }
  }
  return {news, baselines};
}
