import {boroughOfDigit, type Borough, type Point} from '@city/contract';
import {boroughs} from '../datasets/boroughs.source.ts';
import {
  assemblyDistricts,
  communityDistricts,
  congressionalDistricts,
  councilDistricts,
  policePrecincts,
  stateSenateDistricts,
  type DistrictMap,
} from '../datasets/districts.source.ts';
import {cell} from '../sources/soql.ts';
import type {Inquiry} from './inquiry.ts';
import {areasAt} from './nearby.ts';

export const DISTRICT_MAPS = {
  council: councilDistricts,
  communityBoard: communityDistricts,
  precinct: policePrecincts,
  assembly: assemblyDistricts,
  stateSenate: stateSenateDistricts,
  congress: congressionalDistricts,
};

type DistrictKind = keyof typeof DISTRICT_MAPS;

/** Each is `null` where the map has none, and absent where it could not be checked. */
export type Districts = {
  [Kind in DistrictKind]?: string | null;
} & {borough?: Borough | null};

const HIGHEST_BOARD = 18;

/** `null` where the map has no district; `undefined` if the read failed. */
export async function districtAt(
  inquiry: Inquiry,
  map: DistrictMap,
  point: Point,
): Promise<string | null | undefined> {
  const areas = await areasAt(inquiry, map, point);
  return areas && (cell(areas[0] ?? {}, map.key) ?? null);
}

export async function districtsAt(
  inquiry: Inquiry,
  point: Point,
  kinds = Object.keys(DISTRICT_MAPS) as DistrictKind[],
): Promise<Districts> {
  // A board's number does not give the borough: Marble Hill is in Manhattan, under a Bronx board.
  const [digit, districts] = await Promise.all([
    districtAt(inquiry, {...boroughs, key: boroughs.columns.borocode}, point),
    Promise.all(
      kinds.map(async kind => [
        kind,
        await districtAt(inquiry, DISTRICT_MAPS[kind], point),
      ]),
    ),
  ]);
  return {
    ...Object.fromEntries(districts),
    borough: digit && boroughOfDigit(digit),
  };
}

/** "306" is Brooklyn's board 6. Large parks and airports are districts without a board. */
export function boardOf(
  district: string,
): {borough: Borough; number: number} | undefined {
  const borough = boroughOfDigit(district.charAt(0));
  const number = Number(district.slice(1));
  return borough && number <= HIGHEST_BOARD ? {borough, number} : undefined;
}
