import {daysAgo, stamp} from '../city/days.ts';
import {districtOf} from '../city/districts.ts';
import {SAMPLE_BOROUGHS} from '../city/boroughs.ts';
import {NEIGHBOURHOODS, type Neighbourhood} from '../city/neighbourhoods.ts';
import type {PortalRow, Table} from '../portal/table.ts';

/** Far above the city's own numbers, so that no link opens a real notice. */
let lastId = 99_000_000_000;

export const hearingRow = (
  title: string,
  daysAhead: number,
  cells: PortalRow = {},
): PortalRow => ({
  request_id: ++lastId,
  start_date: stamp(daysAgo(1)),
  event_date: stamp(daysAgo(-daysAhead), '10:00:00'),
  section_name: 'Public Hearings and Meetings',
  type_of_notice_description: 'Public Hearings',
  agency_name: 'City Planning',
  short_title: title,
  ...cells,
});

export const ruleRow = (
  title: string,
  age: number,
  cells: PortalRow = {},
): PortalRow => ({
  request_id: ++lastId,
  start_date: stamp(daysAgo(age)),
  section_name: 'Agency Rules',
  type_of_notice_description: 'Notice',
  agency_name: 'Buildings',
  short_title: title,
  ...cells,
});

function boardHearing(place: Neighbourhood): PortalRow {
  const {index, name, borough, streets, avenues} = place;
  const matters = [
    `${avenues[0]} REZONING`,
    `SAFETY REDESIGN OF ${avenues[1]}`,
    `NEW PLAYGROUND ON ${streets[0]}`,
  ];
  return hearingRow(matters[index % matters.length] as string, 0, {
    agency_name: 'Community Boards',
    event_date: stamp(daysAgo(-2 - ((index * 4) % 13)), '18:30:00'),
    building_name: `${name} Community Center`,
    additional_description_1: `<p>BOROUGH OF ${borough.name.toUpperCase()}</p><p>COMMUNITY BOARD NO.&nbsp;${districtOf(place, 'board') % 100} will hear from the public.</p>`,
  });
}

/** A rule with a hearing is a proposal. */
// prettier-ignore
const RULES: [agency: string, title: string, age: number, hearingIn?: number][] = [
  ['Sanitation', 'Notice of Adoption: Lidded Bins at Apartment Buildings', 2],
  ['Transportation', 'Proposed Rule on Overnight Truck Parking', 5, 26],
  ['Buildings', 'Final Rule: Lighting Under Sidewalk Sheds', 9],
  ['Housing Preservation and Development', 'Proposed Rule on Posting Tenants\u001a Heat Rights', 16, 15],
  ['Parks and Recreation', 'REGULATORY AGENDA FOR THE COMING YEAR', 23],
  ['Environmental Protection', 'Proposed Limits on Weekend Construction Noise', 29, 1],
  ['Health and Mental Hygiene', 'Notice of Adoption: Rat Control at Building Sites', 44],
];

export const cityRecordTable: Table = {
  id: 'dg92-zbpx',
  columns: {
    request_id: 'number',
    start_date: 'calendar_date',
    event_date: 'calendar_date',
    section_name: 'text',
    type_of_notice_description: 'text',
    agency_name: 'text',
    short_title: 'text',
    building_name: 'text',
    street_address_1: 'text',
    additional_description_1: 'text',
  },
  generate: () => [
    ...NEIGHBOURHOODS.map(boardHearing),
    ...Object.values(SAMPLE_BOROUGHS).map(({name, digit}) =>
      hearingRow(`${name} Land Use Public Hearing`, 4 + 3 * digit, {
        agency_name: `Borough President - ${name}`,
        building_name: 'Borough Hall',
      }),
    ),
    ...RULES.map(([agency, title, age, hearingIn]) =>
      ruleRow(title, age, {
        agency_name: agency,
        ...(hearingIn && {
          type_of_notice_description: 'Public Hearings',
          event_date: stamp(daysAgo(-hearingIn), '11:00:00'),
        }),
      }),
    ),
  ],
};
