import assert from 'node:assert/strict';
import {test} from 'node:test';
import {stamp} from '../../../stand-in/city/days.ts';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {meterRow} from '../../../stand-in/tables/parking-meters.table.ts';
import {BROOM, signRow} from '../../../stand-in/tables/parking-signs.table.ts';
import {
  parkingSigns,
  signRecord,
} from '../../src/datasets/parking-signs.source.ts';
import {queryString} from '../../src/sources/soql.ts';
import {startApi} from '../support/api.ts';

const [SIGNS, METERS] = ['nfid-uabd', '693u-uax6'];
const [corner, circle, long, bare] = NEIGHBOURHOODS.map(({centre}) => centre);
const MONDAYS = `${BROOM} MONDAY 8:30AM-10AM <->`;
const FRIDAYS = `${BROOM} FRIDAY 11AM-12:30PM -->`;
const NO_STANDING = 'NO STANDING ANYTIME <->';
const order = (order_number, cells) => ({order_number, ...cells});

const rows = {
  [SIGNS]: [
    signRow(moved(corner, 5, 0), MONDAYS, order('north')),
    signRow(
      moved(corner, 10, 0),
      NO_STANDING,
      order('avenue', {
        on_street: 'WEST    9 STREET',
        on_street_suffix: 'E RDWY',
        sign_design_voided_on_date: stamp('2020-01-01'),
      }),
    ),
    signRow(
      moved(corner, 15, 0),
      FRIDAYS,
      order('south', {
        side_of_street: 'S',
        from_street: 'NOSTRAND AVENUE',
        to_street: 'ROGERS AVENUE',
        arrow_direction: 'West',
      }),
    ),
    signRow(
      moved(corner, 40, 0),
      FRIDAYS,
      order('next block', {to_street: 'BEDFORD AVENUE'}),
    ),
    signRow(corner, FRIDAYS, order('north', {record_type: 'Historical'})),
    ...[49, 49, 51].map(metres =>
      signRow(moved(circle, 0, metres), NO_STANDING, order('circle')),
    ),
    signRow(long, NO_STANDING, order('long')),
    ...[120, 80].map(metres =>
      signRow(moved(long, metres, 0), MONDAYS, order('long')),
    ),
    signRow(undefined, 'NO PARKING WHEN FLOODED', order('long')),
    signRow(undefined, FRIDAYS, order('elsewhere')),
  ],
  [METERS]: [
    meterRow(corner),
    meterRow(corner, {status: 'Inactive'}),
    meterRow(moved(corner, 60, 0)),
  ],
};
const api = await startApi({rows});

const weekdays = ({cleanings}) => [
  ...new Set(
    cleanings.map(({from}) => new Date(from.slice(0, 10)).getUTCDay()),
  ),
];

test('each side of each block keeps its own cleaning, the nearest block first', async () => {
  const {curbs} = await api.report('parking', corner);
  assert.deepEqual(
    curbs.map(curb => [curb.street, curb.side, weekdays(curb)]),
    [
      ['Marlow Street', 'N', [1]],
      ['Marlow Street', 'S', [5]],
      ['West 9th Street (east roadway)', 'N', []],
      ['Marlow Street', 'N', [5]],
    ],
  );
});

test('a sign has its arrow, and one of a retired design is kept and marked', async () => {
  const {items} = await api.report('parking', corner);
  assert.deepEqual(
    items.map(({arrow}) => arrow),
    ['both', 'W', 'both', 'one'],
  );
  assert.equal(items[2].olderDesign, true);
});

test('the count stops at 50 m, and twins on a post count once', async () => {
  const {summary, total} = await api.report('parking', circle);
  assert.deepEqual([summary.count, total], [1, 1]);
});

test('a curb’s farther rules and unplaced signs are listed but not counted', async () => {
  const {summary, items, curbs} = await api.report('parking', long);
  assert.equal(summary.count, 1);
  assert.deepEqual(
    items.map(({signText, distanceM}) => [signText, distanceM]),
    [
      [NO_STANDING, 0],
      [MONDAYS, 80],
      ['NO PARKING WHEN FLOODED', undefined],
    ],
  );
  assert.deepEqual(weekdays(curbs[0]), [1]);
});

test('only active meters in the radius are listed', async () => {
  const {meters} = await api.report('parking', corner);
  assert.deepEqual(
    meters.map(({title}) => title),
    ['2-hour meter: Monday to Saturday, 8 am to 7 pm'],
  );
});

test('no signs here differs from no signs published, and no meters from failed meters', async () => {
  const here = await api.report('parking', bare);
  assert.deepEqual([here.total, here.published, here.meters], [0, true, []]);
  const other = await startApi({faults: {[METERS]: {status: 500}}});
  const {published, meters, sources} = await other.report('parking', bare);
  assert.deepEqual([published, meters], [false, undefined]);
  assert.deepEqual(
    sources.map(({status}) => status),
    ['ok', 'error'],
  );
});

test('failed signs are an error, never an empty curb', async () => {
  const broken = await startApi({rows, faults: {[SIGNS]: {status: 500}}});
  assert.equal((await broken.get('/report/parking', corner)).status, 502);
});

test('State Plane agrees, both ways, with a point that the city gives in both systems', () => {
  const [x, y, lat, lon] = [1003865, 253491, 40.86242715, -73.92908666];
  const sign = signRecord({sign_x_coord: x, sign_y_coord: y});
  assert.ok(Math.hypot(sign.lat - lat, sign.lon - lon) < 1e-6);
  const where = parkingSigns.position.inBox({
    south: lat,
    north: lat,
    west: lon,
    east: lon,
  });
  const [west, east, south, north] = new URLSearchParams(
    queryString({}, {where}),
  )
    .get('$where')
    .match(/\d+/g)
    .map(Number);
  assert.ok(
    west <= x &&
      x <= east &&
      south <= y &&
      y <= north &&
      east - west + north - south <= 2,
  );
});
