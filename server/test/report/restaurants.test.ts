import assert from 'node:assert/strict';
import {test} from 'node:test';
import {daysAgo} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {
  CLOSED_ACTION,
  inspectionRow,
  REOPENED_ACTION,
} from '../../../stand-in/tables/restaurants.table.ts';
import {startApi} from '../support/api.ts';

const ID = '43nn-pn8j';
const [graded, findings, closures, circle, brandNew] = NEIGHBOURHOODS.map(
  ({centre}) => centre,
);
const visit = (at, camis, days, cells) =>
  inspectionRow(at, camis, daysAgo(days), cells);
const ungraded = {grade: undefined, score: 31};
const closing = {...ungraded, action: CLOSED_ACTION};
const reopening = {grade: 'P', action: REOPENED_ACTION};
const paperwork = {grade: undefined, score: undefined};
const critical = violation_code => ({
  violation_code,
  critical_flag: 'Critical',
});

const rows = {
  [ID]: [
    visit(graded, 1, 800, {grade: 'B'}),
    visit(graded, 1, 400),
    visit(graded, 1, 10, ungraded),
    visit(graded, 2, 400),
    visit(graded, 2, 20, {grade: 'Z'}),
    visit(graded, 3, 20, {grade: 'N'}),
    visit(graded, 4, 20, {grade: 'C'}),
    visit(graded, 4, -9000),
    visit(findings, 5, 400, critical('04K')),
    ...['04L', '04L', '02G', '03Z'].map(code =>
      visit(findings, 5, 30, critical(code)),
    ),
    visit(findings, 5, 30),
    visit(findings, 5, 3, paperwork),
    visit(closures, 6, 300),
    visit(closures, 6, 5, closing),
    visit(closures, 6, 2, paperwork),
    visit(closures, 7, 5, closing),
    visit(closures, 7, 5, reopening),
    visit(closures, 8, 90, closing),
    visit(closures, 8, 80, reopening),
    visit(closures, 8, 4, {
      ...ungraded,
      action: 'Establishment re-closed by DOHMH.',
    }),
    visit(closures, 9, 90, closing),
    visit(closures, 9, 30),
    ...[251, 249, 30].map(metres => visit(moved(circle, 0, metres), metres, 9)),
    inspectionRow(brandNew, 10, '1900-01-01', {...paperwork, dba: undefined}),
  ],
};
const api = await startApi({rows});
const itemsAt = async site => (await api.report('restaurants', site)).items;

test('the grade is that of the newest inspection that gave one', async () => {
  const items = await itemsAt(graded);
  assert.deepEqual(
    items.map(({grade}) => grade),
    ['A', 'pending', undefined, 'C'],
  );
  assert.deepEqual(
    [items[0].gradedOn, items[0].date.slice(0, 10), items[0].points],
    [daysAgo(400), daysAgo(10), 31],
  );
});

test('critical findings are those of the last kitchen inspection, each once', async () => {
  const [{critical: found, date}] = await itemsAt(findings);
  assert.equal(date.slice(0, 10), daysAgo(30));
  assert.deepEqual(found, [
    'Cold food not kept cold enough',
    'Food source violation (03Z)',
    'Mice or signs of mice',
  ]);
});

test('a closure lasts until a reopening or a later inspection', async () => {
  const {items, summary} = await api.report('restaurants', closures);
  assert.deepEqual(
    items.map(({status, closedOn, reopenedOn}) => [
      status,
      closedOn,
      reopenedOn,
    ]),
    [
      ['closed', daysAgo(5), undefined],
      [undefined, daysAgo(5), daysAgo(5)],
      ['closed', daysAgo(4), undefined],
      [undefined, daysAgo(90), undefined],
    ],
  );
  assert.deepEqual(summary.byCard, [
    {type: 'closed', count: 2},
    {type: 'A', count: 1},
    {type: 'pending', count: 1},
  ]);
});

test('the radius is 250 m, nearest first, and the city is not asked', async () => {
  const asked = () => api.portal.requests.filter(({id}) => id === ID).length;
  const before = asked();
  assert.deepEqual(
    (await itemsAt(circle)).map(({id, distanceM}) => [id, distanceM]),
    [
      ['restaurant-30', 30],
      ['restaurant-249', 249],
    ],
  );
  assert.equal(asked(), before);
});

test('a restaurant dated 1900 is not yet inspected', async () => {
  const [{title, date, grade}] = await itemsAt(brandNew);
  assert.deepEqual(
    [title, date, grade],
    ['Name not given', undefined, undefined],
  );
});

test('without a copy it fails, or gives the same answer from the city', async () => {
  const uncopied = await startApi({rows, faults: {[ID]: {status: 500}}});
  assert.equal(
    (await uncopied.get('/report/restaurants', closures)).status,
    502,
  );

  uncopied.portal.faults[ID] = undefined;
  const {items} = await uncopied.report('restaurants', closures);
  assert.deepEqual(items, await itemsAt(closures));
});
