import assert from 'node:assert/strict';
import {test} from 'node:test';
import {noticeTitle} from '../../src/datasets/notice-title.ts';
import {areaOfNotice} from '../../src/government/named-areas.ts';

test('a community district is read with its own borough', () => {
  for (const [text, boards] of [
    ['BOROUGH OF THE BRONX COMMUNITY BOARD #10, 7:00 pm', ['210']],
    ['Queens Community Board 5, 12 Main Street', ['405']],
    ['BROOKLYN CB – 6', ['306']],
    ['Community District 2, Borough of Staten Island', ['502']],
    ['Manhattan, Community Districts 1, 2 and 11', ['101', '102', '111']],
    ['Queens, Community District 5. BROOKLYN CB 6', ['405', '306']],
    ['Community Board 4 meets at 1 Centre Street, Manhattan', []],
  ]) {
    assert.deepEqual(areaOfNotice({title: ''}, text).boards, boards, text);
  }
});

test('a title names a borough outright or by its application number', () => {
  for (const [title, boroughs] of [
    ['Lease at 2 Bay Street, Staten Island', ['SI']],
    ['Application C 990001 ZMK', ['BK']],
    ['900 Manhattan Avenue Rezoning', []],
  ]) {
    assert.deepEqual(areaOfNotice({title}).boroughs, boroughs, title);
  }
});

test('titles get their marks back and stop shouting', () => {
  for (const [printed, title] of [
    ['Lot 7 (the \u001aSite\u001a)', 'Lot 7 (the “Site”)'],
    ['The City\u001as and Parks\u001a Fees', 'The City’s and Parks’ Fees'],
    ['Notice\u001aunder the law\u001aof fees', 'Notice—under the law—of fees'],
    [
      'THE FCRC AND ULURP HEARING ON C 990001ZMK',
      'The FCRC and ULURP Hearing on C 990001ZMK',
    ],
  ]) {
    assert.equal(noticeTitle(printed), title);
  }
});
