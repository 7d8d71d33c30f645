import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {StoredTable} from '../../../stand-in/portal/stored-table.ts';
import {number, required, text} from '../../src/sources/column-types.ts';
import {parseRows} from '../../src/sources/rows.ts';
import {
  columns,
  equals,
  oneOf,
  queryString,
  startsWith,
} from '../../src/sources/soql.ts';

const column = columns({name: required(text), size: number});
const awkward = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      "'",
      "''",
      '\\',
      '&$where=',
      ' OR 1=1',
      '%',
      '--',
      '#',
      '+',
      '\n',
    ),
    fc.string({unit: 'grapheme', maxLength: 2}),
  ),
});

test('any text finds its own row and no other', () => {
  const property = fc.property(awkward, typed => {
    const name = `a${typed}`;
    const table = new StoredTable(
      {id: 'test', columns: {name: 'text', size: 'number'}},
      [{name}, {name: 'other'}],
    );
    for (const where of [
      equals(column.name, name),
      oneOf(column.name, [name]),
      startsWith(column.name, name),
    ]) {
      assert.deepEqual(
        table.query(new URLSearchParams(queryString(column, {where}))),
        [{name}],
      );
    }
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});

const parse = rows => parseRows(JSON.stringify(rows), column);
const sound = Array.from({length: 10}, () => ({name: 'a', size: '1'}));

test('one odd cell is dropped, and one useless row is reported', () => {
  assert.deepEqual(parse([...sound, {name: 'b', size: 'n/a'}]).rows.at(-1), {
    name: 'b',
  });
  assert.equal(parse([...sound, {size: '2'}]).unread, 1);
});

test('a changed dataset, or a page that is not JSON, is an error', () => {
  assert.throws(
    () => parse(sound.map(() => ({name: 'a', size: 'large'}))),
    /size have changed/,
  );
  assert.throws(
    () => parseRows('<html>Site Currently Unavailable', column),
    /not in the expected form/,
  );
});
