import {boxHolds, CITY_BOX} from '@city/contract';
import proj4 from 'proj4';
import type {Position} from './position.ts';
import {and, between, cell, type Column, type Condition} from './soql.ts';

type Feet = Column<number | undefined>;

/** EPSG:2263, New York Long Island, in US survey feet. */
const statePlane = proj4(
  '+proj=lcc +lat_0=40.1666666666667 +lon_0=-74 +lat_1=41.0333333333333 +lat_2=40.6666666666667 +x_0=300000 +y_0=0 +ellps=GRS80 +units=us-ft',
);

const spanning = (column: Feet, feet: number[]): Condition =>
  between(column, Math.floor(Math.min(...feet)), Math.ceil(Math.max(...feet)));

export const atStatePlane = (easting: Feet, northing: Feet): Position => ({
  shapeOf(row) {
    const {x: lon, y: lat} = statePlane.inverse({
      x: cell(row, easting) ?? 0,
      y: cell(row, northing) ?? 0,
    });
    return boxHolds(CITY_BOX, {lat, lon})
      ? {type: 'Point', coordinates: [lon, lat]}
      : undefined;
  },
  inBox({south, west, north, east}) {
    // Parallels bow south, and are lowest on the grid's own meridian.
    const lowest = Math.min(Math.max(-74, west), east);
    const edge = [west, lowest, east].flatMap(x =>
      [south, north].map(y => statePlane.forward({x, y})),
    );
    return and(
      spanning(
        easting,
        edge.map(({x}) => x),
      ),
      spanning(
        northing,
        edge.map(({y}) => y),
      ),
    );
  },
});
