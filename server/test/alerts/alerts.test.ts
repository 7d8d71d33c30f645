import assert from 'node:assert/strict';
import {test} from 'node:test';
import {areaActivitySchema, FEED_SIZE} from '@city/contract';
import {CLEAN, TROUBLED} from '../../../stand-in/city/buildings.ts';
import {daysAgo, shiftDay} from '../../../stand-in/city/days.ts';
import {moved} from '../../../stand-in/city/shapes.ts';
import {addressRow} from '../../../stand-in/tables/addresses.table.ts';
import {
  buildingViolationRow,
  safetyViolationRow,
} from '../../../stand-in/tables/building-violations.table.ts';
import {blockClosureRow} from '../../../stand-in/tables/closures.table.ts';
import {
  crimeRow,
  LAST_CRIME_DAY,
} from '../../../stand-in/tables/crime.table.ts';
import {
  housingViolationRow,
  publicHousingViolationRow,
} from '../../../stand-in/tables/housing-violations.table.ts';
import {olderPermitRow} from '../../../stand-in/tables/older-permits.table.ts';
import {permitRows} from '../../../stand-in/tables/permits.table.ts';
import {requestRow} from '../../../stand-in/tables/service-requests.table.ts';
import {summonsRow} from '../../../stand-in/tables/summonses.table.ts';
import {startApi} from '../support/api.ts';

const HOUSING = 'wvxf-dwi5';
const request = (unique_key, age, cells = {}, point = TROUBLED) =>
  requestRow(point, daysAgo(age), {unique_key, ...cells});

const api = await startApi({
  rows: {
    'uf93-f8nk': [TROUBLED, CLEAN].map(building => addressRow(building)),
    [HOUSING]: [2, 23, 24].map(age =>
      housingViolationRow(TROUBLED, daysAgo(age), {violationid: age}),
    ),
    'im9z-53hg': [publicHousingViolationRow(TROUBLED, daysAgo(100))],
    '855j-jady': [
      safetyViolationRow(TROUBLED, daysAgo(3), {violation_number: 'E77'}),
    ],
    '3h2n-5cm9': [buildingViolationRow(TROUBLED, daysAgo(3), {number: 'VE77'})],
    '6bgk-3dad': [TROUBLED, CLEAN].map(building =>
      summonsRow(building, daysAgo(3)),
    ),
    'rbx6-tga4': [
      ...permitRows(TROUBLED, 'GC', [[2, -300]]),
      ...permitRows(TROUBLED, 'SH', [
        [370, 5],
        [4, -360],
      ]),
    ],
    'ipu4-2q9a': [4, 5, 20].map(age => olderPermitRow(TROUBLED, [age, -300])),
    'i6b5-j7bu': [
      blockClosureRow(TROUBLED.curb, [200, -9]),
      blockClosureRow(CLEAN.curb, [1, -9]),
    ],
    // 311 is ten days behind.
    'erm2-nwe9': [
      request('pothole', 10, {complaint_type: 'Street Condition'}),
      request('late', 15),
      request('missed', 16),
      request('ancient', 46),
      request('inside', 11, {}, moved(TROUBLED, 149, 0)),
      request('outside', 11, {}, moved(TROUBLED, 151, 0)),
      ...Array.from({length: FEED_SIZE + 1}, (_, index) =>
        request(index, 12, {}, CLEAN),
      ),
    ],
    '5uac-w243': [0, 5, 89, 90].map(age =>
      crimeRow(TROUBLED, shiftDay(LAST_CRIME_DAY, -age)),
    ),
  },
});

const ask = (params, {lat, lon} = TROUBLED) =>
  api.get('/alerts', {lat, lon, radiusM: 150, categories: 'crime', ...params});

async function feeds(categories, params = {}, point = TROUBLED) {
  const {status, body} = await ask({categories, ...params}, point);
  assert.equal(status, 200, JSON.stringify(body));
  return Object.fromEntries(
    areaActivitySchema.parse(body).feeds.map(feed => [feed.key, feed]),
  );
}

const ids = ({records}) => records.map(({id}) => id);

test('violations come from all five datasets, those without positions too', async () => {
  const found = await feeds('violations');
  assert.deepEqual(
    Object.values(found).map(({records}) => records.length),
    [2, 1, 1, 1, 1],
  );
  assert.equal(found.summonses.records[0].address, '407 Marlow Street');
  assert.equal(found.safetyViolations.records[0].commonId, 'dob-E77');
  assert.equal(found.buildingViolations.records[0].commonId, 'dob-E77');
});

test('a feed looks back from its source’s newest record, within the radius', async () => {
  const {requests} = await feeds('complaints311');
  assert.deepEqual(ids(requests), ['311-pothole', '311-inside', '311-late']);
  assert.equal(requests.resumeFrom, daysAgo(15));
});

test('a phone that missed checks catches up by at most 30 days', async () => {
  const {requests} = await feeds('complaints311', {
    from: `other:${daysAgo(1)},requests:${daysAgo(400)}`,
  });
  assert.equal(ids(requests).at(-1), '311-missed');
});

test('street conditions are street complaints, and closures however long ago they began', async () => {
  const found = await feeds('streetConditions');
  assert.deepEqual(ids(found.streetRequests), ['311-pothole']);
  assert.deepEqual(
    found.blockClosures.records.map(({listedThrough}) => listedThrough),
    [daysAgo(-9)],
  );
  assert.equal(found.intersectionClosures.status, 'unpublished');
});

test('permits come from both systems and both date formats, without renewals', async () => {
  const {permits, olderPermits} = await feeds('permits');
  assert.deepEqual(
    [...permits.records, ...olderPermits.records].map(
      ({listedThrough}) => listedThrough,
    ),
    [2, 4, 5].map(daysAgo),
  );
});

test('a police release is one record with its dates', async () => {
  const {crime} = await feeds('crime');
  assert.deepEqual(
    crime.records.map(({title, period}) => [title, period]),
    [
      [
        '3 crimes reported in the area',
        {from: shiftDay(LAST_CRIME_DAY, -89), to: LAST_CRIME_DAY},
      ],
    ],
  );
});

test('a feed with too many records says that it is cut', async () => {
  const {requests} = await feeds('complaints311', {}, CLEAN);
  assert.deepEqual(
    [requests.status, requests.records.length],
    ['cut', FEED_SIZE],
  );
});

test('a source fails alone, and its earlier reply does not stand in', async t => {
  await feeds('violations');
  api.portal.faults[HOUSING] = {status: 500};
  t.after(() => (api.portal.faults[HOUSING] = undefined));
  for (const radiusM of [150, 151]) {
    const {housingViolations, ...others} = await feeds('violations', {radiusM});
    assert.equal(housingViolations.status, 'failed');
    assert.ok(Object.values(others).every(({status}) => status === 'complete'));
  }
});

test('while a source’s lag is unknown, the next check starts no later than this one', async () => {
  const starting = await startApi({ready: false, faults: {'*': {status: 500}}});
  const {body} = await starting.get('/alerts', {
    lat: TROUBLED.lat,
    lon: TROUBLED.lon,
    radiusM: 150,
    categories: 'complaints311',
    from: `requests:${daysAgo(15)}`,
  });
  assert.equal(body.feeds[0].resumeFrom, daysAgo(15));
});

test('a bad area is refused with the cause', async () => {
  for (const [params, status, cause] of [
    [{radiusM: 99}, 400, /radiusM .* 100 to 1000/],
    [{radiusM: 1001}, 400, /radiusM .* 100 to 1000/],
    [{categories: 'crime,weather'}, 400, /categories .* one of/],
    [{categories: undefined}, 400, /categories is required/],
    [{from: 'crime:yesterday'}, 400, /from/],
    [{lat: 41.5}, 422, /Only New York City/],
  ]) {
    const answer = await ask(params);
    assert.equal(answer.status, status);
    assert.match(answer.body.message, cause);
  }
});
