import {format, parseISO} from 'date-fns';
import {BUILDINGS, TROUBLED, type Building} from '../city/buildings.ts';
import {daysAgo} from '../city/days.ts';
import type {Generation, PortalRow, Table} from '../portal/table.ts';

export const OLDER_SHED: PortalRow = {
  job_type: 'A3',
  permit_type: 'EQ',
  permit_subtype: 'SH',
};

const KINDS: PortalRow[] = [
  {},
  {permit_subtype: 'BL'},
  {permit_subtype: 'MH'},
  {permit_type: 'PL', permit_subtype: undefined},
  OLDER_SHED,
];

const slashed = (days: number): string =>
  format(parseISO(daysAgo(days)), 'MM/dd/yyyy');

let serial = 20_000_000;

/** The term is [issued, ending] in days ago. */
export const olderPermitRow = (
  building: Building,
  [issued, ending]: [number, number],
  cells: PortalRow = {},
): PortalRow => ({
  permit_si_no: serial++,
  job__: `${building.neighbourhood.borough.digit}${serial}`,
  job_doc___: '01',
  job_type: 'A2',
  permit_type: 'EW',
  permit_subtype: 'OT',
  permit_sequence__: '01',
  permit_status: 'ISSUED',
  // The city mixes the two formats.
  issuance_date: issued % 5 ? slashed(issued) : daysAgo(issued),
  expiration_date: issued % 5 ? slashed(ending) : daysAgo(ending),
  house__: building.houseNumber,
  street_name: building.street,
  borough: building.neighbourhood.borough.name.toUpperCase(),
  block: String(building.block).padStart(5, '0'),
  lot: String(building.lot).padStart(5, '0'),
  bbl: building.bbl,
  bin__: building.bin,
  gis_latitude: building.lat,
  gis_longitude: building.lon,
  ...cells,
});

function* generate({random, scale}: Generation): Iterable<PortalRow> {
  yield olderPermitRow(TROUBLED, [1648, 1283], OLDER_SHED);
  for (const building of BUILDINGS) {
    const count = random.floating({min: 0, max: 2 * scale});
    for (let left = Math.round(count); left > 0; left--) {
      const issued = random.integer({min: 2200, max: 4000});
      yield olderPermitRow(
        building,
        [issued, issued - 365],
        random.pickone(KINDS),
      );
    }
  }
}

export const olderPermitTable: Table = {
  id: 'ipu4-2q9a',
  columns: {
    permit_si_no: 'text',
    job__: 'text',
    job_doc___: 'text',
    job_type: 'text',
    permit_type: 'text',
    permit_subtype: 'text',
    permit_sequence__: 'text',
    permit_status: 'text',
    issuance_date: 'text',
    expiration_date: 'text',
    house__: 'text',
    street_name: 'text',
    borough: 'text',
    block: 'text',
    lot: 'text',
    bbl: 'number',
    bin__: 'text',
    gis_latitude: 'text',
    gis_longitude: 'text',
  },
  generate,
};
