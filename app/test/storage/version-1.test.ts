import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {ADDRESS} from '../support/fixtures';

const folder = mkdtempSync(join(tmpdir(), 'city-phone-'));
afterAll(() => rmSync(folder, {recursive: true}));

test('a database of schema version 1 opens whole', async () => {
  const file = join(folder, 'phone.db');
  new Sqlite(file)
    .exec(readFileSync(join(__dirname, 'version-1.sql'), 'utf8'))
    .close();
  jest.resetModules();
  jest.doMock('../../config/databaseName', () => ({DATABASE_NAME: file}));
  const {alertsOfAreas} = require('../../services/storage/alerts');
  const {readPlace} = require('../../services/storage/places');
  const {snapshotsOf} = require('../../services/storage/snapshots');
  const {
    findWatchArea,
    readWatchAreas,
  } = require('../../services/storage/watchAreas');

  const [area] = await readWatchAreas();
  expect(area).toMatchObject({
    radiusM: 150,
    categories: ['violations'],
    enabled: true,
  });
  const {baselines} = await findWatchArea(area.id);
  expect(Object.keys(baselines.housingViolations.seen)).toEqual(['old', 'new']);
  expect(await readPlace(area.placeId)).toMatchObject({
    label: 'Home',
    address: ADDRESS,
  });
  expect(await readPlace('bmx0ZUaZ4AjzwzB2')).toMatchObject({
    label: 'Mom’s 🏡',
    address: {borough: 'QN', bin: undefined},
  });
  const [alert] = await alertsOfAreas([area.id]);
  expect([alert.title, alert.read, alert.records[0].address]).toEqual([
    'Fault new',
    false,
    '409 Marlow Street',
  ]);
  const [snapshot] = await snapshotsOf(area.placeId).fetch();
  expect(snapshot.payload).toContain('took too long');
});
