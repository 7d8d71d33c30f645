import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SEARCH_MAX_CHARS} from '@city/contract';
import fc from 'fast-check';
import {BUILDINGS} from '../../../stand-in/city/buildings.ts';
import {addressRow} from '../../../stand-in/tables/addresses.table.ts';
import {searcherOf} from './tiny-city.ts';

const RUNS = {seed: 3, numRuns: 2000};
const search = searcherOf(BUILDINGS.map(building => addressRow(building)));

// prettier-ignore
const OTHER_SPELLINGS = {
  EAST: ['E', 'E.'], WEST: ['W', 'W.'], STREET: ['St', 'St.', 'Str'], AVENUE: ['Ave', 'Ave.', 'Av'],
  PLACE: ['Pl'], BOULEVARD: ['Blvd.'], LANE: ['Ln'], ROAD: ['Rd'], TERRACE: ['Ter', 'Terr.'],
  SAINT: ['St', 'St.'], MARKS: ["Mark's", 'Mark’s'], FORT: ['Ft.'], BROADWAY: ["B'way"],
  1: ['First'], 2: ['Second'], 3: ['Third'], 5: ['Fifth'], 9: ['Ninth'], 34: ['Thirty-Fourth'], 80: ['Eightieth'],
  Manhattan: ['New York', 'MN'], Bronx: ['the Bronx', 'BX'], Brooklyn: ['Bklyn', 'BK'], Queens: ['Qns'], 'Staten Island': ['S.I.'],
};

function spellingsOf(word) {
  const ending = /(?<!1)[123]$/.test(word)
    ? ['st', 'nd', 'rd'][word.at(-1) - 1]
    : 'th';
  const ordinal = /^\d+$/.test(word) ? [word + ending] : [];
  return fc.constantFrom(word, ...ordinal, ...(OTHER_SPELLINGS[word] ?? []));
}

const respellingsOf = ({
  houseNumber,
  street,
  neighbourhood: {borough, name, zip},
}) =>
  fc
    .record({
      dash: fc.constantFrom('-', '–', '—', ' ', ' - ', ''),
      words: fc.tuple(...street.split(' ').map(spellingsOf)),
      unit: fc.constantFrom(
        '',
        'Apt 4B',
        '#12',
        'Unit 3-F',
        '2nd Floor',
        'Suite 1100',
        '5C',
      ),
      town: fc.oneof(spellingsOf(borough.name), fc.constant(name)),
      ending: fc.constantFrom(
        '',
        'NY',
        `N.Y. ${zip}`,
        `New York ${zip}-1234`,
        `${zip} USA`,
      ),
      comma: fc.constantFrom(', ', ',', ' '),
      space: fc.constantFrom(' ', '  ', '\u00a0'),
      letters: fc.constantFrom('toString', 'toLowerCase', 'toUpperCase'),
    })
    .map(({dash, words, unit, town, ending, comma, space, letters}) => {
      const line = [houseNumber.replace('-', dash), ...words].join(space);
      return [line, unit, town, ending].filter(Boolean).join(comma)[letters]();
    });

test('re-spelling an address never changes the building', () => {
  const typed = fc
    .nat(BUILDINGS.length - 1)
    .chain(index =>
      fc.tuple(
        fc.constant(BUILDINGS[index].bin),
        respellingsOf(BUILDINGS[index]),
      ),
    );
  fc.assert(
    fc.property(typed, ([bin, text]) =>
      assert.equal(search(text).addresses[0]?.bin, bin),
    ),
    RUNS,
  );
});

test('no text throws, and no number is offered that was not typed', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'407 41 07 - , # 1/2 ( W St Ave Marlow 34th Apt NY the hundred constructor'.split(
        ' ',
      ),
    ),
    fc.string({unit: 'binary', maxLength: 4}),
  );
  const texts = fc
    .array(fragment)
    .map(parts => parts.join(' ').slice(0, SEARCH_MAX_CHARS));
  fc.assert(
    fc.property(texts, text => {
      search(text);
      for (const {label} of search(`407 Ma${text}`).addresses) {
        assert.match(label, /^407 /);
      }
    }),
    RUNS,
  );
});
