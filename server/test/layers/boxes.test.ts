import assert from 'node:assert/strict';
import {test} from 'node:test';
import {boxHolds, CITY_BOX, roundedBox} from '@city/contract';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import {collisions} from '../../dist/datasets/collisions.source.js';
import {copiedRows, rowWriter} from '../../dist/reading/copied-rows.js';

const between = (min, max) => fc.double({min, max, noNaN: true});

test('a rounded box holds its view, and rounds to itself', () => {
  const side = between(0.0001, 0.9);
  const corner = {lat: between(40.5, 40.9), lon: between(-74.2, -73.8)};
  fc.assert(
    fc.property(fc.record(corner), side, side, ({lat, lon}, height, width) => {
      const [north, east] = [lat + height, lon + width];
      const box = roundedBox({south: lat, west: lon, north, east});
      assert.ok(boxHolds(box, {lat, lon}));
      assert.ok(box.north >= Math.min(north, CITY_BOX.north));
      assert.ok(box.east >= Math.min(east, CITY_BOX.east));
      assert.deepEqual(roundedBox(box), box);
    }),
  );
});

test('a cut keeps the newest rows and scatters them, however crowded the box', () => {
  const db = new Database(':memory:');
  const writer = rowWriter(db, collisions);
  writer.add(
    Array.from({length: 40_000}, (_, index) => ({
      crash_date: `2026-05-0${1 + (index % 3)}T00:00:00`,
      latitude: 40.5 + index / 100_000,
      longitude: -74,
    })),
  );
  writer.finish();
  const period = {from: '2026-05-01', to: '2026-05-02'};
  for (const north of [40.55, 40.88]) {
    const box = {...CITY_BOX, north};
    const rows = copiedRows(db, {box, period, limit: 200});
    const northern = rows.filter(({latitude}) => latitude > (40.5 + north) / 2);
    assert.equal(rows.length, 200);
    assert.ok(rows.every(({crash_date}) => crash_date.startsWith(period.to)));
    assert.ok(rows.every(({latitude}) => latitude <= north + 0.0001));
    assert.ok(Math.abs(northern.length - 100) < 20);
  }
});
