import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {BUILDINGS, TROUBLED} from '../city/buildings.ts';
import {serveSampleCity} from '../serve.ts';
import {crimeRow} from '../tables/crime.table.ts';

const CRIME = '5uac-w243';
const rows = [
  crimeRow(TROUBLED, '2026-01-31', {prem_typ_desc: "O'NEILL'S"}),
  crimeRow(TROUBLED, '2026-02-01', {prem_typ_desc: undefined}),
  crimeRow(TROUBLED, '2026-02-02'),
];
const city = await serveSampleCity({rows: {[CRIME]: rows}});
after(city.stop);

const ask = params =>
  fetch(`${city.url}/resource/${CRIME}.json?${new URLSearchParams(params)}`);
const answer = async params => (await ask(params)).json();
const control = body =>
  fetch(`${city.url}/_control`, {
    method: 'POST',
    body: JSON.stringify({id: CRIME, ...body}),
  });

test('groups and counts, with numbers as strings', async () => {
  assert.deepEqual(
    await answer({
      $select: 'date_trunc_ym(rpt_dt) AS month,count(*) AS n',
      $group: 'month',
      $order: 'month',
    }),
    [
      {month: '2026-01-01T00:00:00.000', n: '1'},
      {month: '2026-02-01T00:00:00.000', n: '2'},
    ],
  );
});

test('leaves nulls out, and reads quotes and times in literals', async () => {
  const $select = 'ky_cd,prem_typ_desc';
  assert.deepEqual(
    await answer({$select, $where: "rpt_dt = '2026-02-01T00:00:00'"}),
    [{ky_cd: '341'}],
  );
  assert.equal(
    (await answer({$select, $where: "prem_typ_desc = 'O''NEILL''S'"})).length,
    1,
  );
});

test('refuses an unknown column and a wrong type', async () => {
  assert.equal(
    (await answer({$select: 'borough'})).errorCode,
    'query.soql.no-such-column',
  );
  assert.equal(
    (await answer({$where: 'cmplnt_num = 5'})).errorCode,
    'query.soql.type-mismatch',
  );
  assert.equal(
    (await answer({$where: "rpt_dt > '2026-02-01T00:00:00Z'"})).errorCode,
    'query.soql.type-mismatch',
  );
});

test('fails, recovers and gains a row on request', async () => {
  await control({fault: {status: 503}});
  assert.equal((await ask({})).status, 503);
  await control({add: [crimeRow(TROUBLED, '2026-03-01')]});
  assert.equal((await answer({})).length, 4);
});

test('every building has its own number and stands in its borough', () => {
  assert.equal(new Set(BUILDINGS.map(({bin}) => bin)).size, BUILDINGS.length);
  for (const {lat, lon, neighbourhood} of BUILDINGS) {
    assert.ok(
      booleanPointInPolygon([lon, lat], neighbourhood.borough.outline),
      neighbourhood.name,
    );
  }
});
