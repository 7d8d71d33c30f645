import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CLEAN, TROUBLED} from '../../../stand-in/city/buildings.ts';
import {shiftDay} from '../../../stand-in/city/days.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {
  LAST_VISIT_DAY,
  visitRow,
} from '../../../stand-in/tables/rodents.table.ts';
import {startApi} from '../support/api.ts';

const [RODENTS, FOOTPRINTS] = ['p937-wjvj', '5zhs-2jue'];
const back = days => shiftDay(LAST_VISIT_DAY, -days);
const rats = {result: 'Failed for Rat Activity'};
const repeated = visitRow(TROUBLED, back(700), {...rats, job_id: 'PC1'});

const api = await startApi({
  rows: {
    [RODENTS]: [
      repeated,
      repeated,
      visitRow(TROUBLED, back(60), {
        job_id: 'PC1',
        inspection_type: 'Compliance',
      }),
      visitRow(TROUBLED, back(30), {
        inspection_type: 'Treatments',
        result: 'Bait applied',
      }),
      ...[149, 151].map(metres =>
        visitRow(moved(TROUBLED, metres, 0), back(0), rats),
      ),
      ...[back(90), '2145-08-28'].map(day =>
        visitRow(moved(TROUBLED, 50, 0), day, rats),
      ),
      ...[
        'Rat Activity',
        'Failed for Rat Act',
        'Failed for Rat Activity and Other Reason',
        'Failed for Other R',
        'Failed for Other Reason',
        'Passed',
        'Bait applied',
        'Monitoring visit',
        'Stoppage done',
        'Cleanup done',
        'No access',
      ].map(result => visitRow(moved(CLEAN, 60, 0), back(5), {result})),
    ],
  },
});

test('the building’s history has no age limit, and comes before the visits nearby', async () => {
  const {items, summary, building} = await api.report('rodents', TROUBLED);
  assert.deepEqual(
    items.map(({result, atBuilding}) => [result, atBuilding]),
    [
      ['treatment', true],
      ['passed', true],
      ['rats', true],
      ['rats', undefined],
    ],
  );
  assert.deepEqual(
    [building.count, summary.count, summary.failedForRats],
    [3, 3, 1],
  );
  assert.equal(building.lastRatsAt.slice(0, 10), back(700));
});

test('a treatment is not the last inspection', async () => {
  const {building} = await api.report('rodents', TROUBLED);
  assert.equal(building.lastInspection.result, 'passed');
});

test('results are told apart in the old wording and the new, and an unknown one is not a pass', async () => {
  const {summary, building} = await api.report('rodents', CLEAN);
  assert.deepEqual(
    Object.fromEntries(summary.byResult.map(({type, count}) => [type, count])),
    {treatment: 4, rats: 3, otherFailure: 2, passed: 1, unknown: 1},
  );
  assert.deepEqual(building, {match: 'building', count: 0, byResult: []});
});

test('a history that could not be checked is absent, not empty', async () => {
  const point = {...TROUBLED, bin: undefined, bbl: undefined};
  api.portal.faults[FOOTPRINTS] = {status: 500};
  const partial = await api.report('rodents', point);
  assert.deepEqual([partial.building, partial.summary.count], [undefined, 3]);

  api.portal.faults[FOOTPRINTS] = undefined;
  const {building} = await api.report('rodents', point);
  assert.equal(building.match, 'distance');
});

test('a lot’s buildings are known without asking the city first', async () => {
  const before = api.portal.requests.length;
  const {building} = await api.report('rodents', {...TROUBLED, bin: undefined});
  assert.deepEqual([building.match, building.count], ['lot', 3]);
  assert.ok(api.portal.requests.slice(before).every(({id}) => id === RODENTS));
});
