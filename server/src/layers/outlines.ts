import {
  BOROUGH_NAMES,
  boroughOfDigit,
  type Outline,
  type Outlines,
} from '@city/contract';
import {simplify} from '@turf/simplify';
import type {LineString} from 'geojson';
import type {Shape} from '../common/geometry.ts';
import {boroughs} from '../datasets/boroughs.source.ts';
import {neighborhoods} from '../datasets/districts.source.ts';
import type {Inquiry} from '../reading/inquiry.ts';
import {cell} from '../sources/soql.ts';

/** About 10 m. */
const TOLERANCE_DEGREES = 0.0001;

const toMetre = (degrees = 0): number => Number(degrees.toFixed(5));

/** Simplified as lines, so that a rock too small to draw collapses and is dropped. */
const ringsOf = (shape: Shape | undefined): Outline['rings'] =>
  (shape?.type === 'MultiPolygon' ? shape.coordinates.flat() : [])
    .map(coordinates =>
      simplify<LineString>(
        {type: 'LineString', coordinates},
        {tolerance: TOLERANCE_DEGREES},
      ).coordinates.map(([lon, lat]): [number, number] => [
        toMetre(lat),
        toMetre(lon),
      ]),
    )
    .filter(ring => ring.length > 3);

/** What the browser draws in place of map tiles. */
export async function readOutlines(inquiry: Inquiry): Promise<Outlines> {
  const [shores, borders] = await Promise.all([
    inquiry.lookUp(boroughs),
    inquiry.lookUp(neighborhoods),
  ]);
  return {
    boroughs: shores?.flatMap(({borocode, the_geom}) => {
      const borough = boroughOfDigit(borocode);
      return borough
        ? {name: BOROUGH_NAMES[borough], rings: ringsOf(the_geom)}
        : [];
    }),
    neighborhoods: borders?.map(row => ({
      name: cell(row, neighborhoods.key) ?? '',
      rings: ringsOf(neighborhoods.position.shapeOf(row)),
    })),
    ...inquiry.provenance([boroughs, neighborhoods]),
  };
}
