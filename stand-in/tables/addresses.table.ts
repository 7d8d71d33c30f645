import {strToU8, zipSync} from 'fflate';
import {buildingAt, BUILDINGS, type Building} from '../city/buildings.ts';
import type {PortalRow, Publication, Table} from '../portal/table.ts';

// prettier-ignore
const SHORT: Record<string, string> = {
  EAST: 'E', WEST: 'W', SAINT: 'ST', STREET: 'ST', AVENUE: 'AVE', PLACE: 'PL',
  BOULEVARD: 'BLVD', LANE: 'LN', ROAD: 'RD', TERRACE: 'TER',
};

/** Valid addresses with no point, as the city has too. */
export const ONLY_IN_DIRECTORY: Building[] = [
  '413 GARFIELD PLACE',
  '414 SAINT MARKS PLACE',
  '41-13 JUNO STREET',
].map(buildingAt);

/** "WEST 34 STREET" is "W  34 ST". */
const pointSpelling = (street: string): string =>
  street
    .replace(/[A-Z]+/g, word => SHORT[word] ?? word)
    .replace(/(?<= )\d+/, number => number.padStart(3));

export const addressRow = (
  building: Building,
  cells: PortalRow = {},
): PortalRow => ({
  the_geom: {type: 'Point', coordinates: [building.lon, building.lat]},
  bin: building.bin,
  boroughcode: building.neighbourhood.borough.digit,
  zipcode: building.neighbourhood.zip,
  house_number: building.houseNumber,
  full_street_name: pointSpelling(building.street),
  ...cells,
});

export const addressTable: Table = {
  id: 'uf93-f8nk',
  columns: {
    the_geom: 'point',
    bin: 'number',
    boroughcode: 'text',
    zipcode: 'text',
    house_number: 'text',
    house_number_suffix: 'text',
    house_number_range: 'text',
    house_number_range_suffix: 'text',
    full_street_name: 'text',
  },
  generate: () =>
    BUILDINGS.filter(building => !ONLY_IN_DIRECTORY.includes(building)).map(
      building => addressRow(building),
    ),
};

const directoryRow = ({
  baseBbl,
  bin,
  houseNumber,
  street,
  neighbourhood,
}: Building): Record<string, string> => ({
  boro: baseBbl.slice(0, 1),
  block: baseBbl.slice(1, 6),
  lot: baseBbl.slice(6),
  bin,
  lhnd: houseNumber.padEnd(12),
  hhnd: houseNumber.padEnd(12),
  stname: street
    .replace('SAINT', 'ST')
    .replace(/\d+/, number => number.padStart(4))
    .padEnd(32),
  addrtype: ' ',
  parity: /[13579]$/.test(houseNumber) ? '1' : '2',
  zipcode: neighbourhood.zip,
});

export const addressDirectory: Publication = {
  id: 'bc8t-ecyu',
  path: '/download/bc8t-ecyu/application%2Fzip',
  contentType: 'application/zip',
  body() {
    const rows = BUILDINGS.map(directoryRow);
    const lines = [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)].map(
      cells => `"${cells.join('","')}"\r\n`,
    );
    return zipSync({'bobaadr.txt': strToU8(lines.join(''))});
  },
};
