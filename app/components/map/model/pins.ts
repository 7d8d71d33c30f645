import {
  inTurns,
  MAX_PINS,
  type LayerKey,
  type MapRecord,
  type Point,
} from '@city/contract';
import {TOUCH_TARGET} from '../../../styles/tokens';

export type Entry = {layer: LayerKey; record: MapRecord};

/** Everything at one spot, from any layer. */
export type Pin = Point & {id: string; entries: [Entry, ...Entry[]]};

/** In points on the screen. */
const PIN_SPACING = 30;
const THUMB_REACH = TOUCH_TARGET / 2;
/** A degree of longitude against one of latitude, in New York. */
const LONGITUDE_SCALE = 0.76;

function stacked(pins: Pin[]): Pin[] {
  const byPoint = new Map<string, Pin>();
  for (const pin of pins) {
    const first = byPoint.get(pin.id);
    if (first) {
      first.entries.push(...pin.entries);
    } else {
      byPoint.set(pin.id, {...pin, entries: [...pin.entries]});
    }
  }
  return [...byPoint.values()];
}

const pinOf = (layer: LayerKey, record: MapRecord): Pin => ({
  id: `${record.lat.toFixed(5)},${record.lon.toFixed(5)}`,
  lat: record.lat,
  lon: record.lon,
  entries: [{layer, record}],
});

/** The layers take turns to place a pin, so a busy one cannot crowd out the rest. */
export function sharePins(layers: {key: LayerKey; records: MapRecord[]}[]): {
  pins: Pin[];
  cut: boolean;
} {
  const all = stacked(
    inTurns(
      layers.map(({key, records}) =>
        stacked(records.map(record => pinOf(key, record))),
      ),
    ),
  );
  return {pins: all.slice(0, MAX_PINS), cut: all.length > MAX_PINS};
}

/** In degrees of latitude. */
export const gapBetween = (a: Point, b: Point): number =>
  Math.hypot(a.lat - b.lat, (a.lon - b.lon) * LONGITUDE_SCALE);

const nearest = (pins: Pin[], to: Point, reach: number): Pin | undefined =>
  pins
    .filter(
      pin =>
        Math.abs(pin.lat - to.lat) <= reach && gapBetween(pin, to) <= reach,
    )
    .sort((a, b) => gapBetween(a, to) - gapBetween(b, to))[0];

/** A pin that another would cover joins that one's stack. `scale` is degrees of latitude to a point on the screen. */
export function spacedOut(pins: Pin[], scale: number): Pin[] {
  const shown: Pin[] = [];
  for (const pin of pins) {
    const cover = nearest(shown, pin, PIN_SPACING * scale);
    if (cover) {
      cover.entries.push(...pin.entries);
    } else {
      shown.push({...pin, entries: [...pin.entries]});
    }
  }
  return shown;
}

export const entriesAt = (tap: Point, pins: Pin[], scale: number): Entry[] =>
  nearest(pins, tap, THUMB_REACH * scale)?.entries ?? [];
