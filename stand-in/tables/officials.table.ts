import {stamp, today} from '../city/days.ts';
import {districtOf, districtsOfKind, samplePhone} from '../city/districts.ts';
import {NEIGHBOURHOODS} from '../city/neighbourhoods.ts';
import type {PortalRow, Table} from '../portal/table.ts';

const YEAR = Number(today().slice(0, 4));
/** Its member left early, and only the Green Book has the successor. */
const CHANGED_SEAT = 3;

export const termRow = (
  district: number,
  name: string,
  from: string,
  to: string,
): PortalRow => ({
  district,
  name,
  term_start: stamp(from),
  term_end: stamp(to),
});

export const councilTable: Table = {
  id: 'uvw5-9znb',
  columns: {
    name: 'text',
    district: 'number',
    term_start: 'calendar_date',
    term_end: 'calendar_date',
  },
  generate: () =>
    districtsOfKind('council').map(district =>
      district === CHANGED_SEAT
        ? termRow(
            district,
            'Sample Former Member',
            `${YEAR - 1}-01-01`,
            `${YEAR - 1}-02-03`,
          )
        : termRow(
            district,
            `Sample Member ${district}`,
            `${YEAR - 1}-01-01`,
            `${YEAR + 2}-12-31`,
          ),
    ),
};

/** `seat` is as in "3rd". */
export const greenBookRow = (
  seat: string,
  cells: PortalRow = {},
): PortalRow => ({
  agency_name: 'City Council',
  office_title: 'Member of City Council',
  division_name: `${seat} Council District`,
  first_name: 'Sample',
  last_name: `Member ${parseInt(seat, 10)}`,
  division_primary_phone: samplePhone(212, parseInt(seat, 10)),
  ...cells,
});

export const greenBookTable: Table = {
  id: 'mdcw-n682',
  columns: {
    agency_name: 'text',
    office_title: 'text',
    division_name: 'text',
    first_name: 'text',
    last_name: 'text',
    division_primary_phone: 'text',
  },
  generate: () =>
    '2nd 3rd 8th 9th 11th 15th 22nd 25th 29th 35th 39th 47th 49th 50th 51st'
      .split(' ')
      .map(seat => greenBookRow(seat)),
};

const OFFICERS = {
  '000026': 'BX President',
  '000027': 'BK President',
  '000028': 'MN President',
  '000029': 'QN President',
  '000030': 'SI President',
  '000123': 'Comptroller',
  '000251': 'Mayor',
  '000396': 'Advocate',
};

export const electedOfficeTable: Table = {
  id: 't3jq-9nkf',
  columns: {
    record_id: 'text',
    organization_type: 'text',
    principal_officer_full_name: 'text',
    url: 'url',
  },
  generate: () =>
    Object.entries(OFFICERS).map(([id, title]) => ({
      record_id: `NYC_GOID_${id}`,
      organization_type: 'Elected Office',
      principal_officer_full_name: `Sample ${title}`,
    })),
};

export const communityBoardTable: Table = {
  id: 'ruf7-3wgc',
  columns: {
    community_board_1: 'number',
    cb_office_address: 'text',
    cb_office_phone: 'text',
    cb_office_email: 'text',
  },
  generate: () =>
    NEIGHBOURHOODS.map(each => ({
      community_board_1: districtOf(each, 'board'),
      cb_office_address: `1 Sample Plaza, ${each.borough.name}, NY ${each.zip}`,
      cb_office_phone: samplePhone(718, each.index),
      cb_office_email: `board${districtOf(each, 'board')}@example.org`,
    })),
};
