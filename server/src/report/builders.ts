import type {PartKind} from '@city/contract';
import type {PartBuilder} from './part-builder.ts';
import {complaints311} from './complaints311/complaints311.ts';
import {crime} from './crime/crime.ts';
import {overview} from './overview/overview.ts';
import {parking} from './parking/parking.ts';
import {permits} from './permits/permits.ts';
import {representatives} from './representatives/representatives.ts';
import {restaurants} from './restaurants/restaurants.ts';
import {rodents} from './rodents/rodents.ts';
import {schools} from './schools/schools.ts';
import {trends} from './trends/trends.ts';
import {violations} from './violations/violations.ts';

export const BUILDERS: {[K in PartKind]: PartBuilder<K>} = {
  overview,
  crime,
  parking,
  violations,
  complaints311,
  rodents,
  permits,
  restaurants,
  schools,
  representatives,
  trends,
};
