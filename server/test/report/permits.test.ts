import assert from 'node:assert/strict';
import {test} from 'node:test';
import {BUILDINGS} from '../../../stand-in/city/buildings.ts';
import {daysAgo} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {
  blockClosureRow,
  intersectionClosureRow,
} from '../../../stand-in/tables/closures.table.ts';
import {footprintRow} from '../../../stand-in/tables/footprints.table.ts';
import {
  OLDER_SHED,
  olderPermitRow,
} from '../../../stand-in/tables/older-permits.table.ts';
import {permitRows} from '../../../stand-in/tables/permits.table.ts';
import {startApi} from '../support/api.ts';

const [NOW, OLDER, BLOCKS, CORNERS] = [
  'rbx6-tga4',
  'ipu4-2q9a',
  'i6b5-j7bu',
  '478a-yykk',
];
const [closed, renewed, states, repeated, shed, newShed, lapsed, busy, lot] =
  NEIGHBOURHOODS.map(area =>
    BUILDINGS.find(({neighbourhood}) => neighbourhood === area),
  );
const CURRENT = [10, -100];
const neighbor = (metres, houseNumber) => ({
  ...busy,
  ...moved(busy, metres, 0),
  houseNumber,
  bin: `3999${houseNumber}`,
});
const annex = {...lot, ...moved(lot, 60, 0), bin: '3888888'};
const unissued = {
  work_permit: 'Permit is not yet issued',
  issued_date: undefined,
  expired_date: undefined,
};

const rows = {
  '5zhs-2jue': [footprintRow(lot), footprintRow(annex)],
  [NOW]: [
    ...permitRows(renewed, 'GC', [
      [700, 335],
      [340, -25],
      [5, -360],
    ]),
    ...permitRows(states, 'PL', [[30, 0]]),
    ...permitRows(states, 'SP', [[30, 1]]),
    ...permitRows(states, 'BE', [CURRENT], {permit_status: 'Signed-off'}),
    ...permitRows(states, 'FN', [CURRENT], unissued),
    ...permitRows(states, 'SF', [CURRENT], unissued),
    ...['SH', 'SF'].flatMap(own =>
      ['SH', 'SF'].flatMap(work =>
        permitRows(repeated, work, [CURRENT], {work_permit: `X1-I1-${own}`}),
      ),
    ),
    ...permitRows(shed, 'SH', [
      [400, 35],
      [20, -70],
    ]),
    ...permitRows(newShed, 'SH', [CURRENT]),
    ...permitRows(newShed, 'SH', [[300, -65]], {permit_status: 'Signed-off'}),
    ...permitRows(lapsed, 'SH', [[110, 20]]),
    ...permitRows(busy, 'FO', [CURRENT]),
    ...['EA', 'FO', 'PL'].flatMap(work =>
      permitRows(neighbor(149, '101'), work, [CURRENT]),
    ),
    ...permitRows(neighbor(151, '102'), 'DM', [CURRENT]),
    ...permitRows(neighbor(40, '103'), 'DM', [[400, 35]]),
    ...permitRows(neighbor(50, '104'), 'GC', [CURRENT]),
    ...permitRows(neighbor(60, '105'), 'GC', [CURRENT], {
      estimated_job_costs: 1_000_000,
    }),
    ...permitRows(lot, 'PL', [CURRENT]),
    ...permitRows(annex, 'PL', [CURRENT]),
  ],
  [OLDER]: [
    olderPermitRow(renewed, [341, -24], {job__: '1'}),
    olderPermitRow(renewed, [10, -355], {job__: '1', permit_sequence__: '02'}),
    olderPermitRow(renewed, [1, -364], {
      job__: '1',
      permit_sequence__: '03',
      permit_status: 'IN PROCESS',
    }),
    olderPermitRow(states, [90, -275], {job__: '2'}),
    olderPermitRow(states, CURRENT, {
      job__: '2',
      permit_sequence__: '02',
      permit_status: 'REVOKED',
    }),
    olderPermitRow(shed, [780, 415], OLDER_SHED),
    olderPermitRow(shed, [1300, 935], OLDER_SHED),
    olderPermitRow(neighbor(70, '106'), [11, -100], {
      job_type: 'NB',
      permit_type: 'NB',
    }),
    olderPermitRow(annex, CURRENT, {bbl: undefined, bin__: '3000000'}),
  ],
  [BLOCKS]: [
    blockClosureRow(closed.curb, [9, 0], {purpose: 'DOT IN-HOUSE MILLING'}),
    blockClosureRow(closed.curb, [-1, -12]),
    blockClosureRow(closed.curb, [40, 1], {purpose: 'REPAIR GAS'}),
  ],
  [CORNERS]: [
    intersectionClosureRow(closed.curb, [-30, -40], {
      purpose: 'REPAIR GAS - PROTECTED',
    }),
    intersectionClosureRow(closed.curb, [-31, -50]),
  ],
};
const api = await startApi({rows});
const permitsAt = site => api.report('permits', site);

test('a permit and its renewals are one, in both systems', async () => {
  const {summary, items} = await permitsAt(renewed);
  assert.equal(summary.count, 2);
  assert.deepEqual(
    items.map(({since, lastDay, renewals}) => [since, lastDay, renewals]),
    [
      [daysAgo(700), daysAgo(-360), 2],
      [daysAgo(341), daysAgo(-355), 1],
    ],
  );
});

test('a permit is in force through its last day, unless revoked, unissued or signed off', async () => {
  const {summary, items} = await permitsAt(states);
  assert.deepEqual([summary.count, summary.otherCount], [1, 5]);
  assert.deepEqual(
    Object.fromEntries(items.map(({title, status}) => [title, status])),
    {
      Plumbing: 'inForce',
      'Fire sprinklers': 'expired',
      'Boiler work': 'finished',
      'Construction fence': 'unissued',
      Scaffolding: 'unissued',
      Alteration: 'revoked',
    },
  );
});

test('a permit listed under every kind of work in its filing keeps only its own', async () => {
  const {items} = await permitsAt(repeated);
  assert.deepEqual(
    items.map(({title}) => title),
    ['Scaffolding', 'Sidewalk shed'],
  );
});

test('a shed dates from its unbroken run of permits', async () => {
  const shedsAt = async site =>
    (await permitsAt(site)).sheds.map(found => [found.since, found.lapsed]);
  assert.deepEqual(await shedsAt(shed), [[daysAgo(780), false]]);
  assert.deepEqual(await shedsAt(newShed), [[daysAgo(10), false]]);
  assert.deepEqual(await shedsAt(lapsed), [[daysAgo(110), true]]);
  assert.deepEqual(await shedsAt(renewed), []);
});

test('major work is one row for each other building within 150 m', async () => {
  const {summary, items} = await permitsAt(busy);
  assert.deepEqual(summary.majorWork, {count: 3, coverage: 'complete'});
  assert.deepEqual(
    items.map(({title, distanceM}) => [title, distanceM]),
    [
      ['Foundation work', undefined],
      ['General construction', 60],
      ['New building', 70],
      ['Excavation; foundation work', 149],
    ],
  );
});

test('closures are one row a block or corner, from today to 30 days ahead', async () => {
  const {items} = await permitsAt(closed);
  assert.deepEqual(
    items.map(({title, detail, status, firstDay, lastDay}) => [
      title,
      detail,
      status,
      firstDay,
      lastDay,
    ]),
    [
      [
        'West 32nd Street from 7th Avenue to Avenue of the Americas',
        'Repaving',
        'current',
        daysAgo(9),
        daysAgo(-12),
      ],
      [
        'West 32nd Street at 7th Avenue',
        'Gas line work',
        'planned',
        daysAgo(-30),
        daysAgo(-40),
      ],
    ],
  );
});

test('the match is by building, else by lot, else by distance', async () => {
  const {lat, lon, bbl} = lot;
  const parts = await Promise.all(
    [lot, {lat, lon, bbl}, {lat, lon}].map(permitsAt),
  );
  assert.deepEqual(
    parts.map(({match, summary}) => [match, summary.count]),
    [
      ['building', 1],
      ['lot', 3],
      ['distance', 1],
    ],
  );
});

test('no column that can name a person is fetched', async () => {
  await permitsAt(busy);
  const selected = api.portal.requests
    .filter(({id}) => id === NOW || id === OLDER)
    .map(({url}) => url.searchParams.get('$select'))
    .join();
  assert.match(selected, /work_permit/);
  assert.doesNotMatch(
    selected,
    /owner|applicant|permittee|description|\*(?!\))/,
  );
});

test('a failed search for nearby work casts no doubt on the building', async t => {
  for (const id of [NOW, OLDER]) {
    const table = api.portal.dataset(id);
    const query = table.query.bind(table);
    t.mock.method(table, 'query', params =>
      /latitude/.test(params.get('$where')) ? {error: true} : query(params),
    );
  }
  const {summary, sources} = await permitsAt({...busy, ...moved(busy, 1, 0)});
  assert.deepEqual([summary.count, summary.majorWork], [1, undefined]);
  assert.deepEqual(
    sources.filter(({status}) => status === 'error').map(({main}) => main),
    [false, false],
  );
});

test('each failed source leaves its own figures unknown, never zero', async () => {
  const down = {status: 500};
  const failing = await startApi({
    rows,
    faults: {[OLDER]: down, [CORNERS]: down},
  });
  const {summary, sheds} = await failing.report('permits', busy);
  assert.deepEqual(summary, {
    count: 1,
    otherCount: 0,
    majorWork: {count: 2, coverage: 'partial'},
  });
  assert.equal(sheds, undefined);
  assert.deepEqual((await failing.report('permits', closed)).summary.closures, {
    count: 1,
    coverage: 'partial',
  });

  failing.portal.faults[NOW] = down;
  const {lat, lon, bin} = shed;
  assert.equal(
    (await failing.get('/report/permits', {lat, lon, bin})).status,
    502,
  );
});

test('empty datasets are not published yet', async () => {
  const empty = await startApi();
  const {published, summary} = await empty.report('permits', busy);
  assert.deepEqual(
    [published, summary.closures.coverage],
    [false, 'unpublished'],
  );
  assert.equal((await empty.report('restaurants', busy)).published, false);
});
