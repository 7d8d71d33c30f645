import assert from 'node:assert/strict';
import {test} from 'node:test';
import {govListSchema} from '@city/contract';
import {TZDate} from '@date-fns/tz';
import {subHours} from 'date-fns/subHours';
import {CLEAN, TROUBLED} from '../../../stand-in/city/buildings.ts';
import {daysAgo, stamp} from '../../../stand-in/city/days.ts';
import {boroughTables} from '../../../stand-in/tables/boroughs.table.ts';
import {
  hearingRow,
  ruleRow,
} from '../../../stand-in/tables/city-record.table.ts';
import {districtTables} from '../../../stand-in/tables/districts.table.ts';
import {projectRow} from '../../../stand-in/tables/land-use.table.ts';
import {startApi} from '../support/api.ts';

const [NOTICES, LAND_USE] = ['dg92-zbpx', 'hgx4-8ukb'];
const saying = html => ({additional_description_1: html});
const home = TROUBLED.neighbourhood;

const api = await startApi({
  rows: {
    ...Object.fromEntries(
      [...boroughTables, ...districtTables].map(table => [
        table.id,
        table.generate(),
      ]),
    ),
    [NOTICES]: [
      hearingRow('Held yesterday', -1),
      hearingRow('An employee', 1, {section_name: 'Changes in Personnel'}),
      hearingRow('Held hours ago', 0, {
        event_date:
          subHours(TZDate.tz('America/New_York'), 4)
            .toISOString()
            .slice(0, 14) + '30:00.000',
      }),
      hearingRow('Pension meeting', 0, {
        event_date: stamp(daysAgo(0)),
        street_address_1: '209 Joralemon Street',
        ...saying('At 209 Joralemon Street, Borough of Brooklyn'),
      }),
      hearingRow(
        'Budget',
        2,
        saying('<p>BOROUGH OF QUEENS</p><p>COMMUNITY BOARD NO. 8</p>'),
      ),
      hearingRow(
        'Budget',
        2,
        saying('<p>BOROUGH OF BROOKLYN</p><p>COMMUNITY BOARD NO.&nbsp;08</p>'),
      ),
      hearingRow('Land use', 3, {agency_name: 'Borough President - Brooklyn'}),
      hearingRow('Franchises', 4),
      hearingRow('Cancelled: Franchises', 4, {
        street_address_1: 'Address Not Listed In The Dropdown',
      }),
      hearingRow('School site', 9, saying('in Council District 35')),
      ruleRow('DCWP NOA Hotel Fees', 3),
      ruleRow('Final Rule Amendments', 4, {
        type_of_notice_description: 'Public Hearings',
      }),
      ruleRow('Adopt-A-Highway Agenda', 5),
      ruleRow('Notice of Adoption, long ago', 91),
    ],
    [LAND_USE]: [
      projectRow(CLEAN.neighbourhood, 'Far away', 200),
      projectRow(home, 'Next door', 201, {
        community_district: 'K18',
        project_status: 'Complete',
      }),
      projectRow(home, 'Given up', 289, {
        community_district: 'K03,K08',
        public_status: 'Completed',
        project_status: 'Withdrawn-Other',
      }),
      projectRow(home, 'Before the window', 290),
    ],
  },
});

async function list(topic, {lat, lon} = {}) {
  const {status, body} = await api.get(`/government/${topic}`, {lat, lon});
  assert.equal(status, 200, JSON.stringify(body));
  return govListSchema.parse(body);
}

// First, while nothing is cached.
test('one source can fail alone, and a failure of all is not an empty list', async () => {
  Object.assign(api.portal.faults, {
    [NOTICES]: {status: 400},
    [LAND_USE]: {status: 400},
  });
  assert.equal((await api.get('/government/hearings')).status, 502);
  assert.equal((await api.get('/government/decisions')).status, 502);
  api.portal.faults[NOTICES] = undefined;
  const {items, sources} = await list('decisions');
  api.portal.faults[LAND_USE] = undefined;
  assert.equal(items.length, 3);
  assert.deepEqual(
    sources.map(({status}) => status),
    ['ok', 'error'],
  );
});

test('hearings come by district, borough and date, and a venue places nothing', async () => {
  const {items, district} = await list('hearings', TROUBLED);
  assert.equal(district, 'Brooklyn Community District 8');
  assert.deepEqual(
    items.map(item => [item.title, item.near, item.district, item.body]),
    [
      ['Budget', 'district', 'Brooklyn Community District 8', undefined],
      ['School site', 'district', 'Council District 35', undefined],
      ['Land use', 'borough', 'Brooklyn', undefined],
      ['Pension meeting', undefined, undefined, '209 Joralemon Street'],
      ['Budget', undefined, 'Queens Community District 8', undefined],
      ['Cancelled: Franchises', undefined, undefined, undefined],
    ],
  );
});

test('without a place, the whole city’s hearings come by date', async () => {
  const {items, district} = await list('hearings');
  assert.deepEqual(
    items.map(({title}) => title),
    [
      'Pension meeting',
      'Budget',
      'Budget',
      'Land use',
      'Cancelled: Franchises',
      'School site',
    ],
  );
  assert.ok(!district && items.every(({near}) => !near));
});

test('decisions cover each source’s own latest window, and claim no more than it says', async () => {
  const {items} = await list('decisions', TROUBLED);
  assert.deepEqual(
    items.map(({title, near, type, body}) => [title, near, type, body]),
    [
      ['Given up', 'district', 'policy', 'Withdrawn'],
      ['Next door', 'borough', 'decision', 'Review finished'],
      ['Hotel Fees', undefined, 'decision', 'Adopted rule'],
      ['Final Rule Amendments', undefined, 'policy', 'Proposed rule'],
      ['Adopt-A-Highway Agenda', undefined, 'policy', 'Rule notice'],
      ['Far away', undefined, 'policy', 'With the community board'],
    ],
  );
});

test('a bad topic, half a point and a point outside the city are refused', async () => {
  const answers = await Promise.all([
    api.get('/government/bills'),
    api.get('/government/hearings', {lat: 40.7}),
    api.get('/government/hearings', {lat: 42.65, lon: -73.75}),
  ]);
  assert.deepEqual(
    answers.map(({status}) => status),
    [400, 400, 422],
  );
});
