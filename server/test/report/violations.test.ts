import assert from 'node:assert/strict';
import {test} from 'node:test';
import {BUILDINGS} from '../../../stand-in/city/buildings.ts';
import {daysAgo} from '../../../stand-in/city/days.ts';
import {
  buildingViolationRow as older,
  safetyViolationRow as safety,
} from '../../../stand-in/tables/building-violations.table.ts';
import {footprintRow} from '../../../stand-in/tables/footprints.table.ts';
import {housingViolationRow as housing} from '../../../stand-in/tables/housing-violations.table.ts';
import {lotRow} from '../../../stand-in/tables/pluto.table.ts';
import {summonsRow as summons} from '../../../stand-in/tables/summonses.table.ts';
import {startApi} from '../support/api.ts';

const MAIN = ['wvxf-dwi5', '3h2n-5cm9', '855j-jady', '6bgk-3dad'];
const [HOUSING, OLDER, SAFETY, SUMMONSES] = MAIN;
const [mixed, twice, crowded, shared, partial, down] = BUILDINGS.filter(
  ({lot, bbl, baseBbl}) => lot === 1 && bbl === baseBbl,
);
const condo = BUILDINGS.findLast(({bbl, baseBbl}) => bbl !== baseBbl);
const rear = {...shared, bin: '1999999'};
const day = daysAgo(30);
const bungalows = Array.from({length: 700}, (_, index) => ({
  ...condo,
  bin: String(5_800_001 + index),
  bbl: '5099997501',
  block: 9999,
  lot: 7501,
  baseBbl: String(5_099_990_001 + (index % 25)),
}));

const api = await startApi({
  rows: {
    '5zhs-2jue': [mixed, shared, rear, condo, ...bungalows].map(site =>
      footprintRow(site),
    ),
    '64uk-42ks': [lotRow(mixed, {unitsres: 8}), lotRow(shared, {numbldgs: 2})],
    [HOUSING]: [
      housing(mixed, daysAgo(2), {class: 'A'}),
      housing(mixed, '1978-07-12', {class: 'C', rentimpairing: 'Y'}),
      housing(mixed, daysAgo(1), {class: 'C', violationstatus: 'Close'}),
      ...Array.from({length: 620}, () => housing(crowded, day)),
      housing(crowded, '2001-01-01', {class: 'C'}),
      housing(rear, day),
      housing(condo, day, {bin: undefined, bbl: undefined}),
      housing(partial, day),
      ...bungalows.map(home => housing(home, day)),
      housing(bungalows[24], day, {bin: undefined, lot: 25}),
      housing(down, day, {bin: undefined}),
      housing(down, day, {bin: undefined, latitude: 'NULL', longitude: ''}),
    ],
    [OLDER]: [
      older(mixed, day, {issue_date: 'Y9990120'}),
      older(mixed, day, {violation_category: 'V%-DOB VIOLATION'}),
      older(twice, day, {number: 'V010622LBLVIO1'}),
    ],
    [SAFETY]: [
      safety(twice, day, {
        violation_number: '010622LBLVIO1',
        violation_status: 'Dismissed',
      }),
      ...['Cured', 'Active', 'Active'].map(violation_status =>
        safety(twice, day, {violation_number: 'VIO-2', violation_status}),
      ),
      safety(partial, day),
    ],
    [SUMMONSES]: [
      summons(mixed, day, {hearing_status: 'PENDING', balance_due: 900}),
      summons(mixed, day, {ecb_violation_status: 'RESOLVE', balance_due: 625}),
      summons({...condo, bbl: condo.baseBbl, bin: '5000000'}, day),
    ],
  },
});
const report = (site, offset) => api.report('violations', site, offset);

test('open violations come first and worst first, and one of no status last', async () => {
  const {items, summary, homes, match} = await report(mixed);
  assert.deepEqual(
    items.map(({status, hazard}) => `${status} ${hazard}`),
    [
      'open immediate',
      'open hazardous',
      'open minor',
      'open unrated',
      'closed immediate',
      'closed hazardous',
      'undefined unrated',
    ],
  );
  assert.equal(items[3].date, undefined);
  assert.deepEqual(
    [
      summary.count,
      summary.closedCount,
      summary.fromLastYear,
      summary.rentImpairing,
    ],
    [4, 2, 2, 1],
  );
  assert.equal(summary.oldestAt, '1978-07-12T00:00:00-04:00');
  assert.deepEqual([homes, match], [8, 'building']);
});

test('a fine is unpaid only once a hearing has decided it', async () => {
  assert.equal((await report(mixed)).summary.unpaidDollars, 625);
});

test('a violation counts once, and the newer system decides its status', async () => {
  const {items} = await report(twice);
  assert.deepEqual(
    items.map(({reference, status}) => `${reference} ${status}`),
    ['VIO-2 open', '010622LBLVIO1 closed'],
  );
});

test('the count is exact past one page, which begins with the worst', async () => {
  const {items, summary} = await report(crowded);
  assert.deepEqual(
    [summary.count, items.length, items[0].hazard],
    [621, 500, 'immediate'],
  );
  assert.equal((await report(crowded, 500)).items.length, 121);
});

test('a building is not blamed for another on its lot, nor given the homes of both', async () => {
  const own = await report(shared);
  assert.deepEqual([own.summary.count, own.homes], [0, undefined]);
  const lot = await report({...shared, bin: '1000000'});
  assert.deepEqual([lot.summary.count, lot.match], [1, 'lot']);
});

test('a condominium’s lot is its billing lot and its base lot', async () => {
  assert.equal((await report({...condo, bin: undefined})).summary.count, 2);
});

test('a lot of hundreds of buildings is counted exactly, in requests that the portal accepts', async () => {
  const lot = {...bungalows[0], bin: undefined};
  assert.equal((await report(lot)).summary.count, 701);
  await api.report('permits', lot);
  const longest = Math.max(
    ...api.portal.requests.map(({url}) => url.href.length),
  );
  assert.ok(longest < 4000, `${longest} characters`);
});

test('coordinates in text columns are searched past junk cells', async () => {
  assert.equal((await report({lat: down.lat, lon: down.lon})).summary.count, 1);
});

test('open violations on the lot that name no building are told apart from the count', async () => {
  const {summary, unassigned} = await report({...down, bin: '1999998'});
  assert.deepEqual([summary.count, unassigned], [0, 2]);
  assert.equal((await report(shared)).unassigned, 0);
});

test('a bare point finds violations that have no coordinates', async () => {
  const {items, match} = await report({lat: mixed.lat, lon: mixed.lon});
  assert.equal(match, 'distance');
  assert.equal(
    items.filter(({datasetId}) => datasetId === SUMMONSES).length,
    2,
  );
});

test('a failed source is named, and asked again the next time', async () => {
  api.portal.faults[HOUSING] = {status: 404};
  const {summary, sources} = await report(partial);
  api.portal.faults[HOUSING] = undefined;
  assert.equal(summary.count, 1);
  assert.deepEqual(
    sources
      .filter(({status}) => status === 'error')
      .map(({datasetId}) => datasetId),
    [HOUSING, `${HOUSING}-on-the-lot`],
  );
  assert.equal((await report(partial)).summary.count, 2);
});

test('with all four sources down there is no answer', async () => {
  MAIN.forEach(id => (api.portal.faults[id] = {status: 404}));
  const {lat, lon, bin} = down;
  assert.equal(
    (await api.get('/report/violations', {lat, lon, bin})).status,
    502,
  );
});
