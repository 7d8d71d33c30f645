import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {serveSampleCity} from '../../../stand-in/serve.ts';

const DOCTOR = fileURLToPath(
  new URL('../../dist/doctor/main.js', import.meta.url),
);
const city = await serveSampleCity();
after(city.stop);

async function doctor() {
  const env = {...process.env, CITY_SOURCES_URL: city.url};
  const {stdout, code = 0} = await promisify(execFile)(
    process.execPath,
    [DOCTOR],
    {env},
  ).catch(error => error);
  return {code, stdout, differences: stdout.match(/^DIFFERS.*/gm) ?? []};
}

test('every source and query agrees with the sample city', async () => {
  const {code, stdout, differences} = await doctor();
  assert.deepEqual([differences, code], [[], 0]);
  assert.match(stdout, /^ok +erm2-nwe9 .*newest record \d{4}-/m);
});

test('a renamed column is named, with the requests that it breaks', async () => {
  const {columns} = city.portal.dataset('erm2-nwe9').table;
  columns.problem = columns.complaint_type;
  delete columns.complaint_type;
  const {code, differences} = await doctor();
  assert.equal(code, 1);
  assert.match(differences[0], /erm2-nwe9 .*column complaint_type is missing/);
  assert.ok(differences.some(line => line.includes('/report/complaints311')));
});
