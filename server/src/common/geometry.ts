import type {Box, Point} from '@city/contract';
import {bbox} from '@turf/bbox';
import {bboxClip} from '@turf/bbox-clip';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {circle} from '@turf/circle';
import {distance} from '@turf/distance';
import {nearestPointOnLine} from '@turf/nearest-point-on-line';
import {pointToPolygonDistance} from '@turf/point-to-polygon-distance';
import type * as GeoJson from 'geojson';

export type Shape =
  GeoJson.Point | GeoJson.MultiLineString | GeoJson.MultiPolygon;

const METRES = {units: 'meters'} as const;
const position = ({lat, lon}: Point): GeoJson.Position => [lon, lat];

export const metresBetween = (from: Point, to: Point): number =>
  distance(position(from), position(to), METRES);

export function boxOf(shape: GeoJson.Geometry): Box {
  const [west, south, east, north] = bbox(shape);
  return {south, west, north, east};
}

/** A box that holds the whole circle, with a metre to spare for rounding. */
export const boxAround = (centre: Point, radiusM: number): Box =>
  boxOf(circle(position(centre), radiusM + 1, {...METRES, steps: 4}).geometry);

export const shapeHolds = (shape: Shape, point: Point): boolean =>
  shape.type === 'MultiPolygon' &&
  booleanPointInPolygon(position(point), shape);

/** The part of an outline that lies in a box, if any. Other shapes are left whole. */
export function cropped(
  shape: Shape,
  {west, south, east, north}: Box,
): Shape | undefined {
  if (shape.type !== 'MultiPolygon') {
    return shape;
  }
  const {geometry} = bboxClip(shape, [west, south, east, north]);
  const coordinates = (geometry as GeoJson.MultiPolygon).coordinates.filter(
    rings => rings.length > 0,
  );
  return coordinates.length > 0 ? {...shape, coordinates} : undefined;
}

/** Zero for a point inside the shape. */
export function metresToShape(from: Point, shape: Shape): number {
  switch (shape.type) {
    case 'Point':
      return distance(position(from), shape, METRES);
    case 'MultiLineString':
      return distance(
        position(from),
        nearestPointOnLine(shape, position(from)),
        METRES,
      );
    case 'MultiPolygon':
      return shapeHolds(shape, from)
        ? 0
        : pointToPolygonDistance(position(from), shape, METRES);
  }
}
