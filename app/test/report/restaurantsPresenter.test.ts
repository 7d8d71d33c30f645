import {presentSection} from '../../components/report/model/presentSection';
import {restaurantRow} from '../../components/report/restaurants/restaurantRow';
import {part, READER} from '../support/fixtures';

const restaurant = fields => ({
  id: 'restaurant-1',
  title: 'Tin Newt Pizza',
  detail: 'Pizza',
  distanceM: 61,
  date: '2026-11-03T00:00:00-05:00',
  grade: 'A',
  gradedOn: '2026-11-03',
  points: 9,
  critical: [],
  ...fields,
});
const row = fields => restaurantRow(restaurant(fields), READER);
const details = fields =>
  Object.fromEntries(
    row(fields).details.map(({label, value}) => [label, value]),
  );
const present = fields =>
  presentSection('restaurants', part({published: true, ...fields}), READER);
const CLOSED = {status: 'closed', closedOn: '2026-11-03'};

test('the bar counts every restaurant, in the order and colors of the cards', () => {
  const byCard = [
    {type: 'A', count: 600},
    {type: 'C', count: 9},
    {type: 'B', count: 2},
    {type: 'closed', count: 1},
  ];
  const view = present({
    items: [restaurant(), restaurant(CLOSED)],
    summary: {count: 612, byCard},
  });
  expect(view.line).toBe('612 restaurants within 820\u00a0ft');
  expect(view.detail).toBe(
    '600 have an A in the window. 1 is closed by the Health Department.',
  );
  expect(view.blocks[0].shares.map(({tone, value}) => [tone, value])).toEqual([
    ['gradeA', 600],
    ['gradeB', 2],
    ['gradeC', 9],
    ['danger', 1],
  ]);
});

test('an old A does not hide a bad last inspection', () => {
  const fields = {
    gradedOn: '2025-10-01',
    points: 31,
    critical: ['Live roaches', 'Mice or signs of mice'],
  };
  expect(row(fields)).toMatchObject({
    badge: {text: 'Grade A'},
    subtitle: 'Pizza · 200\u00a0ft away',
    meta: 'Inspected Nov 2026 · 2 critical findings',
  });
  expect(details(fields)).toMatchObject({
    'Critical findings': 'Live roaches. Mice or signs of mice.',
    'Grade dates from': 'Oct 1, 2025',
  });
});

test('a closure takes the place of the grade', () => {
  expect(row(CLOSED)).toMatchObject({
    badge: {text: 'Closed'},
    tags: ['Closed'],
  });
  expect(details(CLOSED)['Grade before closing']).toBe('Grade A');
});

test('not yet inspected is not a clean inspection', () => {
  const fields = {date: undefined, grade: undefined, points: undefined};
  expect(row(fields)).toMatchObject({
    badge: {text: 'No grade yet'},
    meta: 'Not yet inspected',
  });
  expect(details(fields)['Critical findings']).toBeUndefined();
  expect(details()['Critical findings']).toBe('None');
});

test('no restaurant nearby differs from an empty dataset', () => {
  expect([present().outcome, present({published: false}).outcome]).toEqual([
    'none',
    'unpublished',
  ]);
});
