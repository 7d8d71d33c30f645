import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  cleaningTimes,
  weeksAhead,
} from '../../src/report/parking/cleaning-times.ts';

const sweep = (days, from, to) => ({type: 'cleaning', days, from, to});
const asOf = (day, ...rules) => cleaningTimes(rules, weeksAhead(day));
const starts = cleanings => cleanings.map(({from}) => from);

test('planned suspensions are skipped, and listed apart', () => {
  const {cleanings, suspended} = asOf(
    '2027-01-11',
    sweep([1], '08:30', '10:00'),
  );
  const days = list => starts(list).map(from => from.slice(5, 10));
  assert.deepEqual(days(cleanings), [
    '01-11',
    '01-25',
    '02-01',
    '02-08',
    '02-22',
  ]);
  assert.deepEqual(days(suspended), ['01-18', '02-15']);
});

test('the hour on the sign holds when the clocks change', () => {
  const {cleanings} = asOf('2027-03-08', sweep([1], '08:30', '10:00'));
  assert.deepEqual(starts(cleanings).slice(0, 2), [
    '2027-03-08T08:30:00-05:00',
    '2027-03-15T08:30:00-04:00',
  ]);
});

test('a cleaning that began last night is listed, even if that day was suspended', () => {
  assert.deepEqual(
    asOf('2027-01-19', sweep([1], '23:00', '01:00')).cleanings[0],
    {
      from: '2027-01-18T23:00:00-05:00',
      to: '2027-01-19T01:00:00-05:00',
    },
  );
});

test('a curb’s signs give each cleaning once, in order, and other rules give none', () => {
  const late = sweep([2], '11:00', '12:30');
  const {cleanings} = asOf(
    '2027-01-12',
    late,
    late,
    sweep([2], '08:00', '08:30'),
    {...sweep([2], '06:00', '07:00'), type: 'noParking'},
  );
  assert.deepEqual(starts(cleanings).slice(0, 3), [
    '2027-01-12T08:00:00-05:00',
    '2027-01-12T11:00:00-05:00',
    '2027-01-19T08:00:00-05:00',
  ]);
});
