import Chance from 'chance';
import {CURBS, type Curb} from './curbs.ts';
import type {Neighbourhood} from './neighbourhoods.ts';

export type Building = {
  neighbourhood: Neighbourhood;
  curb: Curb;
  houseNumber: string;
  street: string;
  lat: number;
  lon: number;
  bin: string;
  /** The billing lot. It differs from `baseBbl` for a condominium. */
  bbl: string;
  baseBbl: string;
  block: number;
  lot: number;
  floors: number;
  homes: number;
  yearBuilt: number;
  condition: 'troubled' | 'ordinary' | 'clean';
};

const FRONTAGE_M = 26;
const CORNER_M = 22;

// Their streets are invented, so that no real landlord gets a made-up name.
const SPECIAL: Record<string, Partial<Building>> = {
  '407 MARLOW STREET': {
    condition: 'troubled',
    floors: 6,
    homes: 48,
    yearBuilt: 1927,
  },
  '41-07 LARKSPUR LANE': {
    condition: 'clean',
    floors: 4,
    homes: 12,
    yearBuilt: 2009,
  },
};

const random = new Chance('buildings');

function building(curb: Curb, place: number): Building {
  const {neighbourhood, street, side, stretch} = curb;
  const {borough, bustle} = neighbourhood;
  const door = place * 6 + (side === 'N' || side === 'E' ? 1 : 2);
  const houseNumber =
    borough.code === 'QN'
      ? `${40 + stretch}-${String(door).padStart(2, '0')}`
      : String((3 + stretch) * 100 + door);
  const [block, lot] = [1000 + curb.index, place + 1];
  const onLot = (number: number): string =>
    `${borough.digit}0${block}${String(number).padStart(4, '0')}`;
  const floors = random.integer({
    min: 2,
    max: 2 + Math.round(bustle * bustle * 4),
  });
  const special = SPECIAL[`${houseNumber} ${street}`];
  const condominium = random.bool({likelihood: 8}) && !special;
  return {
    neighbourhood,
    curb,
    houseNumber,
    street,
    ...curb.at(CORNER_M + (place + 0.5) * FRONTAGE_M, 11),
    bin: `${borough.digit}0${block}${lot}`,
    bbl: onLot(condominium ? 7500 + lot : lot),
    baseBbl: onLot(lot),
    block,
    lot,
    floors,
    homes: floors * random.integer({min: 1, max: floors > 3 ? 6 : 1}),
    yearBuilt: random.integer({min: 1890, max: 2015}),
    condition: 'ordinary',
    ...special,
  };
}

export const BUILDINGS: Building[] = CURBS.flatMap(curb =>
  Array.from(
    {length: Math.floor((curb.lengthM - 2 * CORNER_M) / FRONTAGE_M)},
    (_, place) => building(curb, place),
  ),
);

/** `address` is as in "407 MARLOW STREET". */
export function buildingAt(address: string): Building {
  const found = BUILDINGS.find(
    ({houseNumber, street}) => `${houseNumber} ${street}` === address,
  );
  if (!found) {
    throw new Error(`The sample city has no ${address}`);
  }
  return found;
}

export const TROUBLED: Building = buildingAt('407 MARLOW STREET');
export const CLEAN: Building = buildingAt('41-07 LARKSPUR LANE');

export const EXAMPLE_ADDRESSES: string[] = [
  '407 Marlow Street, Brooklyn',
  '41-07 Larkspur Lane, Queens',
  '402 West 34th Street, Manhattan',
  '331 East 187th Street, Bronx',
  '408 Amboy Road, Staten Island',
];
