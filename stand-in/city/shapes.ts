import type {Point} from '@city/contract';
import {destination} from '@turf/destination';
import type * as GeoJson from 'geojson';

const METRES = {units: 'meters'} as const;

export function moved({lat, lon}: Point, eastM: number, northM: number): Point {
  const east = destination([lon, lat], eastM, 90, METRES);
  const [x = 0, y = 0] = destination(east, northM, 0, METRES).geometry
    .coordinates;
  return {lat: Number(y.toFixed(7)), lon: Number(x.toFixed(7))};
}

const position = ({lat, lon}: Point): GeoJson.Position => [lon, lat];

export const pointShape = (at: Point): GeoJson.Point => ({
  type: 'Point',
  coordinates: position(at),
});

export const lineShape = (...points: Point[]): GeoJson.MultiLineString => ({
  type: 'MultiLineString',
  coordinates: [points.map(position)],
});

export const areaShape = (...rings: Point[][]): GeoJson.MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: rings.map(ring => [
    [...ring, ...ring.slice(0, 1)].map(position),
  ]),
});

export function rectangle(
  centre: Point,
  widthM: number,
  heightM: number,
): GeoJson.MultiPolygon {
  const [x, y] = [widthM / 2, heightM / 2];
  return areaShape([
    moved(centre, -x, -y),
    moved(centre, x, -y),
    moved(centre, x, y),
    moved(centre, -x, y),
  ]);
}
