import {boxHolds, CITY_BOX, type Box, type Point} from '@city/contract';
import {boxOf, type Shape} from '../common/geometry.ts';
import {
  and,
  between,
  cell,
  intersectsBox,
  or,
  type Column,
  type Condition,
} from './soql.ts';

/** Where a dataset's rows are, and how to ask the portal for those in a box. */
export type Position = {
  shapeOf(row: object): Shape | undefined;
  /** May match more than the box; never less. */
  inBox(box: Box): Condition;
};

type Coordinate = Column<number | undefined>;

export const atLatLon = (
  latitude: Coordinate,
  longitude: Coordinate,
): Position => ({
  shapeOf(row) {
    // The city writes 0,0 as well as nothing for a place it does not know.
    const [lat = 0, lon = 0] = [cell(row, latitude), cell(row, longitude)];
    return boxHolds(CITY_BOX, {lat, lon})
      ? {type: 'Point', coordinates: [lon, lat]}
      : undefined;
  },
  inBox: ({south, west, north, east}) =>
    and(between(latitude, south, north), between(longitude, west, east)),
});

/** For coordinates in text columns. One junk cell would fail a cast, so their digits are compared. */
export const atWrittenLatLon = (
  latitude: Coordinate,
  longitude: Coordinate,
): Position => ({
  ...atLatLon(latitude, longitude),
  inBox: ({south, west, north, east}) =>
    and(
      between(latitude, south, north),
      // "-73" sorts before "-74". The other order holds if the city retypes the column.
      or(between(longitude, east, west), between(longitude, west, east)),
    ),
});

export const atShape = (column: Column<Shape | undefined>): Position => ({
  shapeOf: row => cell(row, column),
  inBox: box => intersectsBox(column, box),
});

/** The point for a row's pin: the middle of its shape. */
export function pointOf(position: Position, row: object): Point | undefined {
  const shape = position.shapeOf(row);
  const box = shape && boxOf(shape);
  return (
    box && {lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2}
  );
}
