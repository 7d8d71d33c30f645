import assert from 'node:assert/strict';
import {test} from 'node:test';
import {daysAgo} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved, rectangle} from '../../../stand-in/city/shapes.ts';
import {boroughTables} from '../../../stand-in/tables/boroughs.table.ts';
import {
  houseXml,
  SITTING_CONGRESS,
} from '../../../stand-in/tables/congress.table.ts';
import {districtTables} from '../../../stand-in/tables/districts.table.ts';
import {
  communityBoardTable,
  electedOfficeTable,
  greenBookRow,
  termRow,
} from '../../../stand-in/tables/officials.table.ts';
import {startApi} from '../support/api.ts';

const at = Object.fromEntries(
  NEIGHBOURHOODS.map(({name, centre}) => [name, centre]),
);
const park = {lat: 40.6, lon: -73.92};
const former = (district, name) =>
  termRow(district, name, daysAgo(900), daysAgo(30));

const rows = {
  ...Object.fromEntries(
    [
      ...boroughTables,
      ...districtTables,
      electedOfficeTable,
      communityBoardTable,
    ].map(table => [table.id, table.generate()]),
  ),
  'uvw5-9znb': [
    former(39, 'Sample Former'),
    termRow(39, 'Sample Sitting', daysAgo(29), daysAgo(-30)),
    termRow(39, 'Sample Elect', daysAgo(-31), daysAgo(-900)),
    former(3, 'Sample Former'),
    former(35, 'Sample A. Émigré'),
    former(47, 'Sample Former'),
  ],
  'mdcw-n682': [
    greenBookRow('3rd', {office_title: 'Chief of Staff', last_name: 'Aide'}),
    greenBookRow('3rd', {last_name: 'Successor'}),
    greenBookRow('35th', {last_name: 'Emigre'}),
  ],
};
rows['5crt-au7u'].push({the_geom: rectangle(park, 500, 500), boro_cd: 356});

const api = await startApi({
  rows,
  faults: {
    'us-house': {
      body: houseXml({
        NJ10: 'Sample Jersey',
        NY10: 'Sample Caf&#233;',
        NY09: '',
      }),
    },
  },
});

async function offices(server, point) {
  const part = await server.report('representatives', point);
  return {
    part,
    ...Object.fromEntries(part.items.map(item => [item.office, item])),
  };
}

test('lists every office with its district, holder and official page', async () => {
  const {part, assembly, communityBoard} = await offices(api, at['Park Slope']);
  assert.deepEqual(
    part.items.map(({office, district, name}) => [office, district, name]),
    [
      ['council', '39', 'Sample Sitting'],
      ['communityBoard', '306', undefined],
      ['precinct', '78', undefined],
      ['boroughPresident', 'Brooklyn', 'Sample BK President'],
      ['mayor', 'New York City', 'Sample Mayor'],
      ['publicAdvocate', 'New York City', 'Sample Advocate'],
      ['comptroller', 'New York City', 'Sample Comptroller'],
      ['assembly', '52', undefined],
      ['stateSenate', '20', undefined],
      ['congress', '10', 'Sample Café'],
      ['usSenate', 'New York', 'Sample Senator 1'],
      ['usSenate', 'New York', 'Sample Senator 2'],
    ],
  );
  assert.equal(new Set(part.items.map(({id}) => id)).size, part.summary.count);
  assert.ok(
    part.items.every(({contactUrl}) => contactUrl.startsWith('https://')),
  );
  assert.equal(assembly.contactUrl, 'https://nyassembly.gov/mem/?ad=052');
  assert.equal(communityBoard.title, 'Brooklyn Community Board 6');
  assert.equal(communityBoard.email, 'board306@example.org');
});

test('a successor comes from the Green Book, and a former member from nowhere', async () => {
  assert.equal(
    (await offices(api, at['Midtown South'])).council.name,
    'Sample Successor',
  );
  for (const place of ['Crown Heights', 'Bay Ridge']) {
    const {council} = await offices(api, at[place]);
    assert.deepEqual(
      [council.name, council.unnamed],
      [undefined, 'unconfirmed'],
    );
  }
});

test('an empty name in the House roster is a vacancy', async () => {
  const {congress} = await offices(api, at['Crown Heights']);
  assert.deepEqual([congress.name, congress.unnamed], [undefined, 'vacant']);
});

test('a precinct that goes by a name is linked by it', async () => {
  const {precinct} = await offices(api, at['Midtown South']);
  assert.match(precinct.contactUrl, /\/midtown-south-precinct\.page$/);
});

test('a pier takes the nearest district, and open water none', async () => {
  const pier = await offices(api, moved(at['Park Slope'], -1350, 0));
  assert.equal(pier.council.district, '39');
  const water = await offices(api, moved(at['Park Slope'], -1450, 0));
  assert.deepEqual(
    [water.council, water.part.unmapped],
    [undefined, 'uncovered'],
  );
});

test('a large park has no community board', async () => {
  const {part, communityBoard} = await offices(api, park);
  assert.deepEqual([communityBoard, part.boardless], [undefined, true]);
});

test('rosters that are missing or of the last Congress cost no request and fail nothing', async () => {
  const down = {status: 403};
  const server = await startApi({
    rows,
    faults: {
      'us-house': {
        body: houseXml({NY10: 'Sample Former'}, SITTING_CONGRESS - 1),
      },
      'us-senate': down,
      'uvw5-9znb': down,
      't3jq-9nkf': down,
    },
  });
  const {part, council, mayor, congress, usSenate} = await offices(
    server,
    at['Park Slope'],
  );
  for (const {name, unnamed} of [council, mayor, congress, usSenate]) {
    assert.deepEqual([name, unnamed], [undefined, 'unchecked']);
  }
  assert.ok(part.sources.every(({status}) => status === 'ok'));
  assert.ok(
    !server.portal.requests.some(({url}) =>
      /resource\/(uvw5|t3jq)/.test(url.pathname),
    ),
  );
});

test('a failed map is marked, and with no map at all there is no answer', async () => {
  const faults = Object.fromEntries(
    districtTables.map(({id}) => [id, {status: 404}]),
  );
  const server = await startApi({rows, faults});
  assert.equal(
    (await server.get('/report/representatives', at.Harlem)).status,
    502,
  );
  server.portal.faults['872g-cjhh'] = undefined;
  const {part, council, assembly} = await offices(server, at.Harlem);
  assert.deepEqual(
    [council.district, assembly, part.unmapped],
    ['9', undefined, undefined],
  );
  assert.equal(part.sources.filter(({status}) => status === 'error').length, 5);
});
