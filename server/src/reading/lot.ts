import type {Lot, Site} from '@city/contract';
import {pluto} from '../datasets/pluto.source.ts';
import {and, equals} from '../sources/soql.ts';
import type {Inquiry} from './inquiry.ts';

/** City Planning gives each public owner one spelling. */
const HOUSING_AUTHORITY = 'NYC HOUSING AUTHORITY';

/** `null` if the site names no lot or the city lists none by that number; `undefined` if the read failed. */
export async function lotOf(
  inquiry: Inquiry,
  {bbl}: Site,
): Promise<Lot | null | undefined> {
  if (!bbl) {
    return null;
  }
  const {ownername, ...facts} = pluto.columns;
  const thisLot = equals(facts.bbl, bbl);
  const [rows, publicRows] = await Promise.all([
    inquiry.select(pluto, facts, {where: thisLot}),
    inquiry.select(
      pluto,
      {bbl: facts.bbl},
      {where: and(thisLot, equals(ownername, HOUSING_AUTHORITY))},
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
