import {usableBin, type Lot, type Site} from '@city/contract';
import {footprints, lotsUnder} from '../datasets/footprints.source.ts';
import {pluto} from '../datasets/pluto.source.ts';
import {and, equals, oneOf} from '../sources/soql.ts';
import type {Inquiry} from './inquiry.ts';

const HOUSING_AUTHORITY = [
  'NYC HOUSING AUTHORITY',
  'NEW YORK CITY HOUSING AUTHORITY',
  'NYCHA',
];

/** An address that was found while the footprints were down has a building number and no lot. */
async function lotNumberOf(
  inquiry: Inquiry,
  site: Site,
): Promise<string | null | undefined> {
  const number = usableBin(site.bin);
  if (site.bbl || !number) {
    return site.bbl ?? null;
  }
  const {bin, base_bbl, mappluto_bbl} = footprints.columns;
  const rows = await inquiry.select(
    footprints,
    {base_bbl, mappluto_bbl},
    {where: equals(bin, number)},
  );
  return rows && (rows.flatMap(lotsUnder)[0] ?? null);
}

/** `null` if the site is on no known lot or the city lists none by that number; `undefined` if the read failed. */
export async function lotOf(
  inquiry: Inquiry,
  site: Site,
): Promise<Lot | null | undefined> {
  const bbl = await lotNumberOf(inquiry, site);
  if (typeof bbl !== 'string') {
    return bbl;
  }
  const {ownername, ...facts} = pluto.columns;
  const thisLot = equals(facts.bbl, bbl);
  const [rows, publicRows] = await Promise.all([
    inquiry.select(pluto, facts, {where: thisLot}),
    inquiry.select(
      pluto,
      {bbl: facts.bbl},
      {where: and(thisLot, oneOf(ownername, HOUSING_AUTHORITY))},
    ),
  ]);
  if (!rows || !publicRows) {
    return undefined;
  }
  const [row] = rows;
  if (!row) {
    return null;
  }
  // Zero means "unknown" in every column but that of the homes.
  return {
    bbl,
    homes: row.unitsres,
    buildings: row.numbldgs || undefined,
    floors: row.numfloors || undefined,
    yearBuilt: row.yearbuilt || undefined,
    publicHousing: publicRows.length > 0,
  };
}
