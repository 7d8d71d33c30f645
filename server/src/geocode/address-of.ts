import {BOROUGH_NAMES, type Address} from '@city/contract';
import type {Entry} from './index/book.ts';
import {writeHouseNumber, type HouseNumber} from './text/house-number.ts';

/** The entry under one of its numbers: the first, unless another is given. */
export function addressOf(
  {street, borough, zip, lat, lon, bbl, bin, low, lowSuffix}: Entry,
  number: HouseNumber = {value: low, suffix: lowSuffix},
): Address {
  const label = `${writeHouseNumber(number)} ${street}, ${BOROUGH_NAMES[borough]}, NY ${zip ?? ''}`;
  return {
    label: label.trim(),
    lat,
    lon,
    borough,
    bbl: bbl ?? undefined,
    bin: bin?.toString(),
  };
}
