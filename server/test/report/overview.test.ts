import assert from 'node:assert/strict';
import {test} from 'node:test';
import {BUILDINGS, TROUBLED} from '../../../stand-in/city/buildings.ts';
import {footprintRow} from '../../../stand-in/tables/footprints.table.ts';
import {lotRow} from '../../../stand-in/tables/pluto.table.ts';
import {startApi} from '../support/api.ts';

const PLUTO = '64uk-42ks';
const [estate, vacant, unlisted] = BUILDINGS;

const api = await startApi({
  rows: {
    '9nt8-h7nd': [
      {the_geom: TROUBLED.neighbourhood.area, ntaname: 'Crown Heights (North)'},
    ],
    '5zhs-2jue': [footprintRow(estate)],
    [PLUTO]: [
      lotRow(TROUBLED),
      lotRow(estate, {
        numbldgs: 9,
        ownername: 'NEW YORK CITY HOUSING AUTHORITY',
      }),
      lotRow(vacant, {yearbuilt: 0, numfloors: null, numbldgs: 0, unitsres: 0}),
    ],
  },
});

test('gives the neighborhood and the lot, and never fetches its owner', async () => {
  const {neighborhood, lot} = await api.report('overview', TROUBLED);
  assert.equal(neighborhood, 'Crown Heights (North)');
  assert.deepEqual(lot, {
    bbl: TROUBLED.bbl,
    homes: 48,
    buildings: 1,
    floors: 6,
    yearBuilt: 1927,
    publicHousing: false,
  });
  const selected = api.portal.requests
    .filter(({id}) => id === PLUTO)
    .map(({url}) => url.searchParams.get('$select'))
    .join();
  assert.match(selected, /unitsres/);
  assert.doesNotMatch(selected, /ownername/);
});

test('tells a public housing lot', async () => {
  const {lot} = await api.report('overview', estate);
  assert.deepEqual([lot.buildings, lot.publicHousing], [9, true]);
});

test('finds the lot of a building that comes without one', async () => {
  const {lot} = await api.report('overview', {...estate, bbl: undefined});
  assert.deepEqual([lot.bbl, lot.publicHousing], [estate.bbl, true]);
});

test('a year of zero is unknown, but zero homes is a figure', async () => {
  const {lot} = await api.report('overview', vacant);
  assert.deepEqual(lot, {bbl: vacant.bbl, homes: 0, publicHousing: false});
});

test('no such lot is null, and a failed read is absent', async t => {
  assert.equal((await api.report('overview', unlisted)).lot, null);
  assert.equal(
    (await api.report('overview', {...TROUBLED, bbl: undefined})).lot,
    null,
  );
  api.portal.faults[PLUTO] = {status: 500};
  t.after(() => (api.portal.faults[PLUTO] = undefined));
  const {lot, neighborhood, sources} = await api.report('overview', {
    ...TROUBLED,
    bbl: '3099990001',
  });
  assert.deepEqual(
    [lot, neighborhood, sources[0].status],
    [undefined, 'Crown Heights (North)', 'error'],
  );
});
