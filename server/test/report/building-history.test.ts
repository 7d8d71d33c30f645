import assert from 'node:assert/strict';
import {test} from 'node:test';
import {BUILDINGS} from '../../../stand-in/city/buildings.ts';
import {stamp} from '../../../stand-in/city/days.ts';
import {bedbugRow} from '../../../stand-in/tables/bedbugs.table.ts';
import {housingComplaintRow as complaint} from '../../../stand-in/tables/housing-complaints.table.ts';
import {
  courtCaseRow,
  evictionRow,
  vacateOrderRow,
} from '../../../stand-in/tables/housing-enforcement.table.ts';
import {publicHousingViolationRow} from '../../../stand-in/tables/housing-violations.table.ts';
import {lotRow} from '../../../stand-in/tables/pluto.table.ts';
import {
  registeredCompanyRow as company,
  registrationRow,
} from '../../../stand-in/tables/registrations.table.ts';
import {countComplaints} from '../../src/report/violations/complaints.ts';
import {startApi} from '../support/api.ts';

const [home, inspected, uninspected, unnumbered, ...others] = BUILDINGS;
const LIVE = {
  complaints: 'ygpa-z7cr',
  bedbugs: 'wz6d-d3jb',
  vacateOrders: 'tb8q-a3ar',
  courtCases: '59kj-x8nc',
  evictions: '6z8x-wfk4',
  publicHousingViolations: 'im9z-53hg',
};

const rows = {
  [LIVE.complaints]: [
    ...['2023-09-30', '2023-10-01', '2024-05-31', '2024-06-01'].map(day =>
      complaint(home, day),
    ),
    ...['HEAT/HOT WATER', 'HEAT/HOT WATER', 'PLUMBING'].map(major_category =>
      complaint(home, '2026-01-15', {complaint_id: 7, major_category}),
    ),
    complaint(home, '2019-01-01', {complaint_status: 'OPEN'}),
  ],
  [LIVE.bedbugs]: [
    bedbugRow(home, 2024, {infested_dwelling_unit_count: undefined}),
    bedbugRow(home, 2025),
    bedbugRow(home, 2025, {
      filing_date: stamp('2026-01-05'),
      infested_dwelling_unit_count: 3,
    }),
  ],
  [LIVE.vacateOrders]: [
    vacateOrderRow(home, '2020-01-01', {
      actual_rescind_date: stamp('2021-01-01'),
    }),
    vacateOrderRow(home, '2205-01-01'),
  ],
  [LIVE.courtCases]: [
    courtCaseRow(home, '2021-01-01', {findingofharassment: 'No Harassment'}),
    courtCaseRow(home, '2022-01-01', {findingofharassment: 'After Inquest'}),
    courtCaseRow(home, '2023-01-01', {casestatus: 'PENDING'}),
  ],
  [LIVE.evictions]: [
    ...['2024-02-01', '2024-02-01', '2018-03-01'].map(day =>
      evictionRow(home, day, {docket_number: '1'}),
    ),
    evictionRow(home, '2025-02-01', {residential_commercial_ind: 'Commercial'}),
  ],
  [LIVE.publicHousingViolations]: [
    publicHousingViolationRow(inspected, '2025-02-01', {hzrd_clas: 'C'}),
    publicHousingViolationRow(inspected, '2025-02-01', {issued_in_err: 'Y'}),
  ],
  '64uk-42ks': [
    lotRow(home),
    lotRow(uninspected, {ownername: 'NYC HOUSING AUTHORITY'}),
  ],
  'tesw-yqqr': [
    registrationRow(home, {
      registrationid: 1,
      lastregistrationdate: stamp('2011-01-01'),
    }),
    registrationRow(home),
    registrationRow(unnumbered, {bin: '1000000'}),
    registrationRow(others[0], {bin: '1000000'}),
  ],
  'feu5-w2e2': [
    company(home, {registrationid: 1, corporationname: 'FORMER LLC'}),
    company(home, {corporationname: 'PRESENT  LLC'}),
    company(home, {type: 'Agent', corporationname: undefined}),
    company(unnumbered, {corporationname: 'UNNUMBERED LLC'}),
  ],
};
const api = await startApi({rows});
const historyOf = async site => (await api.report('violations', site)).history;
const history = await historyOf(home);

test('a complaint with several problems is one, and a winter runs from October to May', () => {
  const {count, openCount, byType, winters} = history.complaints;
  assert.deepEqual([count, openCount], [1, 1]);
  assert.deepEqual(byType, [
    {type: 'Heat and hot water', count: 1},
    {type: 'Plumbing', count: 1},
  ]);
  assert.deepEqual(winters, [
    {startYear: 2025, count: 1, ended: false},
    {startYear: 2024, count: 0, ended: true},
    {startYear: 2023, count: 2, ended: true},
  ]);
});

test('two whole winters are counted in every season', () => {
  const years = last =>
    countComplaints([], last).winters.map(({startYear}) => startYear);
  assert.deepEqual(years('2026-09-30'), [2025, 2024]);
  assert.deepEqual(years('2026-10-01'), [2026, 2025, 2024]);
});

test('the later bedbug filing for a year stands, and a blank is not a zero', () => {
  assert.deepEqual(
    history.bedbugs.map(({infested}) => infested),
    [3, undefined],
  );
});

test('a vacate order is in force until it is lifted, even with a mistyped date', () => {
  assert.deepEqual(
    history.vacateOrders.map(({inForce}) => inForce),
    [false, true],
  );
});

test('"No Harassment" is not a finding of harassment', () => {
  assert.deepEqual(
    history.courtCases.map(
      ({status, harassmentFound}) => `${status} ${harassmentFound}`,
    ),
    ['pending false', 'closed true', 'closed false'],
  );
});

test('evictions are of homes only, each once', () => {
  assert.deepEqual(history.evictions.byYear, [
    {year: 2024, count: 1},
    {year: 2018, count: 1},
  ]);
});

test('the latest registration names the companies, also without a building number', async () => {
  const names = ({registrations}) =>
    registrations.map(({owners, agents}) => [...owners, ...agents]);
  assert.deepEqual(names(history), [['PRESENT LLC']]);
  assert.deepEqual(names(await historyOf({...unnumbered, bin: '1000000'})), [
    ['UNNUMBERED LLC'],
  ]);
});

test('public housing is known by its owner or its violations, which stay out of the count', async () => {
  const {summary, history: found} = await api.report('violations', inspected);
  assert.deepEqual(
    [summary.count, found.isPublicHousing, found.publicHousingViolations.count],
    [0, true, 1],
  );
  assert.equal((await historyOf(uninspected)).isPublicHousing, true);
  assert.equal(history.isPublicHousing, false);
  assert.equal((await historyOf(unnumbered)).isPublicHousing, undefined);
});

test('no column that names or leads to a private person is fetched', () => {
  const selected = api.portal.requests
    .filter(
      ({id, url}) =>
        (id in rows || id === '6bgk-3dad') &&
        url.pathname.startsWith('/resource'),
    )
    .map(({url}) => url.searchParams.get('$select') ?? '*');
  assert.ok(selected.length > 0);
  for (const columns of selected) {
    assert.doesNotMatch(
      columns,
      /^\*|respondent|(first|last|owner)_?name|business|eviction_a|court_index|violation_description/,
    );
  }
});

Object.entries(LIVE).forEach(([name, id], index) =>
  test(`${name} can fail alone`, async () => {
    api.portal.faults[id] = {status: 404};
    const found = await historyOf(others[index + 1]);
    api.portal.faults[id] = undefined;
    assert.deepEqual(
      Object.keys(LIVE).filter(extra => !found[extra]),
      [name],
    );
  }),
);

test('an empty dataset is unpublished, and a missing copy is not waited for', async () => {
  const bare = await startApi({faults: {'tesw-yqqr': {status: 404}}});
  const part = await bare.report('violations', home);
  assert.deepEqual(
    [part.unpublished.length, part.history.bedbugs, part.history.registrations],
    [4, 'unpublished', undefined],
  );
  assert.ok(
    !bare.portal.requests.some(
      ({id, url}) => id === 'tesw-yqqr' && url.search.includes(home.bin),
    ),
  );
});
