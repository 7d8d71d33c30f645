import {usableBin, type Site} from '@city/contract';
import {housingViolations} from '../../datasets/housing-violations.source.ts';
import {placeholderBin} from '../../reading/building.ts';
import type {Inquiry} from '../../reading/inquiry.ts';
import {aside} from '../../sources/dataset.ts';
import {and, equals, isNull, or} from '../../sources/soql.ts';

/**
 * Where the city cannot place an address, such as "22 Front Stagg Street", none of its
 * violations has a building number, and a search by number finds a clean record.
 */
export async function countUnassigned(
  inquiry: Inquiry,
  {bin, bbl}: Site,
): Promise<number | undefined> {
  if (!bbl || !usableBin(bin)) {
    return undefined;
  }
  const {columns, building} = housingViolations;
  const where = and(
    building.onLot(bbl),
    equals(columns.violationstatus, 'Open'),
    or(isNull(columns.bin), equals(columns.bin, placeholderBin(bbl))),
  );
  const rows = await inquiry.select(
    housingViolations,
    {violationid: columns.violationid},
    {where, group: [columns.violationid]},
    aside(housingViolations, 'on the lot'),
  );
  return rows?.length;
}
