import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CITY_BOX, layerSchema, outlinesSchema} from '@city/contract';
import {TROUBLED} from '../../../stand-in/city/buildings.ts';
import {daysAgo, stamp} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {boroughTables} from '../../../stand-in/tables/boroughs.table.ts';
import {blockClosureRow} from '../../../stand-in/tables/closures.table.ts';
import {collisionRow} from '../../../stand-in/tables/collisions.table.ts';
import {crimeRow} from '../../../stand-in/tables/crime.table.ts';
import {neighbourhoodTable} from '../../../stand-in/tables/districts.table.ts';
import {housingViolationRow} from '../../../stand-in/tables/housing-violations.table.ts';
import {BROOM, signRow} from '../../../stand-in/tables/parking-signs.table.ts';
import {permitRows} from '../../../stand-in/tables/permits.table.ts';
import {inspectionRow} from '../../../stand-in/tables/restaurants.table.ts';
import {visitRow} from '../../../stand-in/tables/rodents.table.ts';
import {schoolRow} from '../../../stand-in/tables/schools.table.ts';
import {requestRow} from '../../../stand-in/tables/service-requests.table.ts';
import {startApi, withoutCopy} from '../support/api.ts';

const home = TROUBLED;
const [crowded, full] = NEIGHBOURHOODS.map(({centre}) => centre);
const around = ({lat, lon}) => ({
  south: lat - 0.003,
  west: lon - 0.003,
  north: lat + 0.003,
  east: lon + 0.003,
});
const many = (length, row) => Array.from({length}, (_, index) => row(index));
const requestAt = (days, time) =>
  requestRow(home, daysAgo(days), {created_date: stamp(daysAgo(days), time)});
const cleaning = signRow(home, `${BROOM} TUESDAY 11AM-12:30PM <->`);
const disputed = visitRow(crowded, daysAgo(5), {result: 'Passed'});

const rows = {
  '5uac-w243': [
    ...[100, 106, 107].map(days => crimeRow(home, daysAgo(days))),
    crimeRow(home, daysAgo(100), {ky_cd: 233}),
    ...many(800, () => crimeRow(crowded, daysAgo(101))),
  ],
  'h9gi-nx95': [
    collisionRow(home, daysAgo(4), {
      number_of_persons_injured: 2,
      on_street_name: 'MARLOW STREET   ',
      off_street_name: '5 AVENUE',
    }),
    ...many(40, () => collisionRow(crowded, daysAgo(9))),
  ],
  'erm2-nwe9': [
    requestAt(2, '02:00:00'),
    requestAt(3, '02:01:00'),
    requestAt(3, '01:59:00'),
    ...[8, 9, 31, 32, -400].map(days => requestAt(days, '12:00:00')),
    ...many(501, () => requestRow(crowded, daysAgo(5))),
    ...many(500, () => requestRow(full, daysAgo(5))),
  ],
  '43nn-pn8j': many(600, index => [
    inspectionRow(crowded, 5000 + index, daysAgo(3), {grade: undefined}),
    inspectionRow(crowded, 5000 + index, daysAgo(400), {grade: 'B'}),
  ]).flat(),
  'rbx6-tga4': [
    ...permitRows(home, 'SH', [
      [200, -100],
      [3, 1],
    ]),
    ...permitRows(home, 'PL', [[60, -100]]),
  ],
  'i6b5-j7bu': [blockClosureRow(home.curb, [90, 3])],
  'wvxf-dwi5': [housingViolationRow(home, daysAgo(2))],
  'p937-wjvj': [
    ...many(749, index =>
      visitRow(crowded, daysAgo(3), {job_id: `PC${index % 300}`}),
    ),
    disputed,
    {...disputed, result: 'Rat Activity'},
  ],
  'nfid-uabd': [
    cleaning,
    cleaning,
    signRow(home, 'PAY-BY-CELL LOCATOR NUMBER'),
    signRow(home, 'NO ZEPPELINS'),
  ],
  'gthc-hcne': boroughTables[0].generate(),
  '9nt8-h7nd': neighbourhoodTable.generate(),
};
const api = await startApi({rows});

async function layer(key, box, window, server = api) {
  const {status, body} = await server.get(`/layers/${key}`, {...box, window});
  assert.equal(status, 200, JSON.stringify(body));
  return layerSchema.parse(body);
}

test('crime and crashes each end at their own newest record', async () => {
  const {items, scopes} = await layer('incidents', around(home), '7d');
  assert.deepEqual(
    scopes.map(({name, period}) => [name, period.from, period.to]),
    [
      ['Crime', daysAgo(106), daysAgo(100)],
      ['Crashes', daysAgo(10), daysAgo(4)],
    ],
  );
  assert.deepEqual(
    items.map(({kind}) => kind),
    ['crime', 'collisions', 'crime'],
  );
  const {address, injured, occurredAt} = items[1];
  assert.deepEqual(
    [address, injured, occurredAt.slice(0, 16)],
    ['Marlow Street at 5th Avenue', 2, `${daysAgo(4)}T08:05`],
  );
});

test('24 hours of 311 run back from the time of the newest request', async () => {
  const [day, week, month] = await Promise.all(
    ['24h', '7d', '30d'].map(window =>
      layer('complaints311', around(home), window),
    ),
  );
  assert.deepEqual(
    [day, week, month].map(({items}) => items.length),
    [2, 4, 6],
  );
  assert.equal(day.scopes[0].endsAt.slice(0, 16), `${daysAgo(2)}T02:00`);
});

test('a reply says that it was cut only when it was', async () => {
  for (const [box, expected] of [
    [around(full), false],
    [around(crowded), true],
    [CITY_BOX, true],
  ]) {
    const {items, cut} = await layer('complaints311', box, '30d');
    assert.deepEqual([items.length, cut], [500, expected]);
  }
});

test('crime does not crowd out crashes', async () => {
  const {items, cut} = await layer('incidents', around(crowded), '30d');
  const crashes = items.filter(({kind}) => kind === 'collisions');
  assert.deepEqual([items.length, crashes.length, cut], [500, 40, true]);
});

test('a cut list of restaurants has the right grades, copied or live', async () => {
  const uncopied = await withoutCopy('43nn-pn8j', rows['43nn-pn8j']);
  for (const server of [api, uncopied]) {
    const {items, cut} = await layer('restaurants', CITY_BOX, '24h', server);
    const graded = items.filter(({grade}) => grade === 'B');
    assert.deepEqual([graded.length, cut], [500, true]);
  }
  assert.ok(
    uncopied.portal.requests.some(
      ({url}) => url.searchParams.get('$group') === 'camis',
    ),
  );
});

test('schools are found live without casting their "NULL" coordinates', async () => {
  const id = 'wg9x-4ke6';
  const server = await withoutCopy(id, [
    schoolRow('17K001', home),
    schoolRow('17K002', {...home, lon: -74.02}),
    schoolRow('17K003', {lat: 'NULL', lon: 'NULL'}),
  ]);
  const {items} = await layer('schools', around(home), '7d', server);
  assert.deepEqual(
    items.map(({dbn}) => dbn),
    ['17K001'],
  );
});

test('a permit’s status counts its terms outside the window', async () => {
  const {items} = await layer('construction', around(home), '7d');
  assert.deepEqual(
    items.map(({status, since, bin}) => [status, since, bin]),
    [['inForce', daysAgo(200), home.bin]],
  );
});

test('a rodent visit whose rows the cut divides is not shown as passed', async () => {
  const {items, cut} = await layer('rodents', around(crowded), '7d');
  assert.deepEqual([items.length, cut], [300, true]);
  assert.ok(!items.some(({id}) => id.includes(disputed.job_id)));
});

test('a closure shows in any window that it overlaps', async () => {
  const count = async window =>
    (await layer('closures', around(home), window)).items.length;
  assert.deepEqual([await count('24h'), await count('7d')], [0, 1]);
});

test('twin signs are one, and plates without a rule are left out', async () => {
  const {items} = await layer('parking', around(home));
  assert.deepEqual(items.map(({signText}) => signText).sort(), [
    cleaning.sign_description,
    'NO ZEPPELINS',
  ]);
});

test('an empty dataset is unpublished, and an empty box is not', async () => {
  const schools = await layer('schools', around(home));
  const violations = await layer('violations', around(full));
  assert.deepEqual(
    [schools, violations].map(({items, scopes}) => [
      items,
      scopes[0].published,
    ]),
    [
      [[], false],
      [[], true],
    ],
  );
});

test('a layer, or one of its sources, fails alone and then recovers', async () => {
  const ids = ['wvxf-dwi5', 'h9gi-nx95'];
  ids.forEach(id => (api.portal.faults[id] = {status: 500}));
  const failed = await api.get('/layers/violations', around(home));
  const partial = await layer('incidents', around(home), '30d');
  ids.forEach(id => (api.portal.faults[id] = undefined));
  assert.equal(failed.status, 502);
  assert.equal(partial.items.length, 3);
  assert.equal(partial.sources.at(-1).status, 'error');
  assert.equal((await layer('incidents', around(home), '30d')).items.length, 4);
  const {items} = await layer('violations', around(home));
  assert.equal(items[0].bin, home.bin);
});

test('a slightly different view asks the city nothing new', async () => {
  const asked = () =>
    api.portal.requests.filter(({id}) => id === 'erm2-nwe9').length;
  await layer('complaints311', around(home));
  const before = asked();
  await layer('complaints311', around({...home, lat: home.lat + 0.00001}));
  assert.equal(asked(), before);
});

test('a bad request is refused with its cause', async () => {
  for (const [key, change, status, cause] of [
    ['pigeons', {}, 400, /layer must be one of/],
    ['parking', {south: undefined}, 400, /^south is required$/],
    ['parking', {west: 'left'}, 400, /^west must be a decimal number$/],
    ['parking', {window: '1y'}, 400, /24h, 7d, 30d/],
    ['parking', {south: 41}, 400, /less than north/],
    ['parking', {west: -76}, 400, /at most 1 degree/],
    ['parking', {south: 42, north: 42.5}, 422, /outside New York City/],
  ]) {
    const reply = await api.get(`/layers/${key}`, {...CITY_BOX, ...change});
    assert.equal(reply.status, status);
    assert.match(reply.body.message, cause);
  }
});

test('outlines are named, and give latitude first', async () => {
  const {body} = await api.get('/outlines');
  const {boroughs, neighborhoods} = outlinesSchema.parse(body);
  assert.equal(boroughs.length, 5);
  const {rings} = neighborhoods.find(({name}) => name === 'Park Slope');
  assert.deepEqual(rings[0][0].map(Math.round), [41, -74]);
});
