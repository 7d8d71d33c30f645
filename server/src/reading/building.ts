import {
  bblSchema,
  RADIUS_M,
  usableBin,
  type BuildingMatch,
  type Point,
  type Site,
} from '@city/contract';
import {boxAround, metresToShape} from '../common/geometry.ts';
import {footprints} from '../datasets/footprints.source.ts';
import type {Dataset, Row} from '../sources/dataset.ts';
import {and, cell, oneOf, or, type Condition} from '../sources/soql.ts';
import type {Inquiry} from './inquiry.ts';
import {footprintsOn} from './lots-plan.ts';
import {rowsNear} from './nearby.ts';

/** The records asked for next still need most of the deadline. */
const FOOTPRINT_WAIT_MS = 4000;

/** What counts as "this building": any of these building numbers or lots, or anything around a point. */
export type Building = {
  match: BuildingMatch;
  bins: string[];
  lots: string[];
  around?: Point;
};

export type AboutBuildings = Dataset & Required<Pick<Dataset, 'building'>>;

const distinct = (values: (string | undefined)[]): string[] =>
  [...new Set(values)].filter(value => value !== undefined).sort();

async function wholeLot(
  inquiry: Inquiry,
  bbl: string,
): Promise<Building | undefined> {
  const rows = await footprintsOn(inquiry, bbl);
  const lots = rows?.flatMap(row =>
    [row.base_bbl, row.mappluto_bbl].map(lot => bblSchema.safeParse(lot).data),
  );
  return (
    rows && {
      match: 'lot',
      bins: distinct(rows.map(row => usableBin(row.bin))),
      lots: distinct([bbl, ...(lots ?? [])]),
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

export async function rowsOfBuilding<D extends AboutBuildings>(
  inquiry: Inquiry,
  dataset: D,
  {bins, lots, around}: Building,
  where?: Condition,
): Promise<Row<D>[] | undefined> {
  const {building, position} = dataset;
  const matching = or(
    oneOf(building.bin, bins),
    ...lots.map(lot => building.onLot?.(lot)),
    around && position?.inBox(boxAround(around, RADIUS_M.building)),
  );
  const rows = await inquiry.rows(dataset, {where: and(matching, where)});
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
