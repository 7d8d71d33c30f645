import {wktToGeoJSON} from '@terraformer/wkt';
import {booleanIntersects} from '@turf/boolean-intersects';
import {distance} from '@turf/distance';
import type {Geometry} from 'geojson';
import {LRUCache} from 'lru-cache';

const shapes = new LRUCache<string, Geometry>({
  max: 20,
  memoMethod: text => wktToGeoJSON(text) as Geometry,
});

/** SoQL's functions that SQLite lacks. None is called on a null. */
export const FUNCTIONS: Record<
  string,
  (...values: never[]) => string | number
> = {
  starts_with: (text: string, prefix: string) =>
    Number(text.startsWith(prefix)),
  date_trunc_ym: (time: string) => `${time.slice(0, 7)}-01T00:00:00.000`,
  date_trunc_ymd: (time: string) => `${time.slice(0, 10)}T00:00:00.000`,
  intersects: (shape: string, text: string) =>
    Number(booleanIntersects(JSON.parse(shape), shapes.memo(text))),
  within_circle: (point: string, lat: number, lon: number, metres: number) =>
    Number(
      distance(JSON.parse(point), [lon, lat], {units: 'meters'}) <= metres,
    ),
};
