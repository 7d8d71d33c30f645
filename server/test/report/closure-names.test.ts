import assert from 'node:assert/strict';
import {test} from 'node:test';
import {closureRecords} from '../../src/datasets/closure-records.ts';
import {blockClosures} from '../../src/datasets/closures.source.ts';

test('a block is never said to end at something that is not a street', () => {
  const ends = [
    ['5 AVENUE', 'BEND'],
    ['BODY OF WATER', '5 AVENUE'],
    ['NYCTA', 'DEAD END'],
  ];
  const rows = ends.map(([fromstreetname, tostreetname], oft) => ({
    oft: String(oft),
    onstreetname: 'WEST    9 STREET',
    fromstreetname,
    tostreetname,
    work_start_date: '2026-04-01T00:00:00',
    work_end_date: '2026-04-30T00:00:00',
  }));
  const records = closureRecords(blockClosures, rows, {
    from: '2026-04-30',
    to: '2026-05-30',
  });
  assert.deepEqual(
    records.map(({title}) => title),
    [
      'West 9th Street near 5th Avenue',
      'West 9th Street near 5th Avenue',
      'West 9th Street',
    ],
  );
});
