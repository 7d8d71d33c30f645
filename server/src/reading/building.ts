import {
  RADIUS_M,
  usableBin,
  type BuildingMatch,
  type Point,
  type Site,
} from '@city/contract';
import {boxAround, metresToShape} from '../common/geometry.ts';
import {footprints, lotsUnder} from '../datasets/footprints.source.ts';
import type {Dataset, Row} from '../sources/dataset.ts';
import {and, cell, oneOf, or, type Condition} from '../sources/soql.ts';
import {batchesOf} from './batches.ts';
import type {Inquiry} from './inquiry.ts';
import {footprintsOn} from './lots-plan.ts';
import {rowsNear} from './nearby.ts';

/** The records asked for next still need most of the deadline. */
const FOOTPRINT_WAIT_MS = 4000;
/** A lot can hold thousands of buildings. This many of each keep a query's address under 4 KB. */
const AT_ONCE = {bins: 130, lots: 3};

/** What counts as "this building": any of these building numbers or lots, or anything around a point. */
export type Building = {
  match: BuildingMatch;
  bins: string[];
  lots: string[];
  around?: Point;
};

export type AboutBuildings = Dataset & Required<Pick<Dataset, 'building'>>;

/** What the city writes for a building on this lot that it has not numbered. */
export const placeholderBin = (bbl: string): string =>
  `${bbl.slice(0, 1)}000000`;

const distinct = (values: (string | undefined)[]): string[] =>
  [...new Set(values)].filter(value => value !== undefined).sort();

async function wholeLot(
  inquiry: Inquiry,
  bbl: string,
): Promise<Building | undefined> {
  const rows = await footprintsOn(inquiry, bbl);
  return (
    rows && {
      match: 'lot',
      bins: distinct(rows.map(row => usableBin(row.bin))),
      lots: distinct([bbl, ...rows.flatMap(lotsUnder)]),
    }
  );
}

async function surroundings(
  inquiry: Inquiry,
  {lat, lon}: Point,
): Promise<Building | undefined> {
  const around = {lat, lon};
  const near = await rowsNear(inquiry, footprints, {
    centre: around,
    radiusM: RADIUS_M.building,
  });
  return (
    near && {
      match: 'distance',
      bins: distinct(near.map(({row}) => usableBin(row.bin))),
      lots: [],
      around,
    }
  );
}

/** By building number; without one, the whole lot; without that, whatever stands within 30 m. */
export async function findBuilding(
  inquiry: Inquiry,
  site: Site,
): Promise<Building | undefined> {
  const bin = usableBin(site.bin);
  if (bin) {
    return {match: 'building', bins: [bin], lots: []};
  }
  const quick = inquiry.within(FOOTPRINT_WAIT_MS);
  return site.bbl ? wholeLot(quick, site.bbl) : surroundings(quick, site);
}

/** One condition for each request that it takes to name the whole building. */
function conditionsFor(
  {building, position}: AboutBuildings,
  {bins, lots, around}: Building,
): Condition[] {
  const someBins = batchesOf(bins, AT_ONCE.bins);
  const someLots = batchesOf(lots, AT_ONCE.lots);
  return Array.from(
    {length: Math.max(someBins.length, someLots.length, 1)},
    (_, index) =>
      or(
        oneOf(building.bin, someBins[index] ?? []),
        ...(someLots[index] ?? []).map(building.onLot),
        around && position?.inBox(boxAround(around, RADIUS_M.building)),
      ),
  );
}

/** A row can come by its lot in one reply and by its number in another. Twins within a reply are the city's own. */
function withoutOverlap<R>([first = [], ...others]: R[][]): R[] {
  const keyOf = (row: R): string => JSON.stringify(row);
  const seen = new Set(others.length > 0 ? first.map(keyOf) : []);
  return first.concat(
    ...others.map(reply => {
      const fresh = reply.filter(row => !seen.has(keyOf(row)));
      fresh.forEach(row => seen.add(keyOf(row)));
      return fresh;
    }),
  );
}

export async function rowsOfBuilding<D extends AboutBuildings>(
  inquiry: Inquiry,
  dataset: D,
  target: Building,
  where?: Condition,
): Promise<Row<D>[] | undefined> {
  const {building, position} = dataset;
  const {bins, around} = target;
  const replies = await Promise.all(
    conditionsFor(dataset, target).map(matching =>
      inquiry.rows(dataset, {where: and(matching, where)}),
    ),
  );
  const rows = replies.every(reply => reply !== undefined)
    ? withoutOverlap(replies)
    : undefined;
  if (!around) {
    return rows;
  }
  return rows?.filter(row => {
    const shape = position?.shapeOf(row);
    return (
      bins.includes(cell(row, building.bin) ?? '') ||
      (shape && metresToShape(around, shape) <= RADIUS_M.building)
    );
  });
}
