import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parkingSchema} from '@city/contract';
import fc from 'fast-check';
import {readSign} from '../../src/datasets/sign-grammar/read-sign.ts';

const holds = (...property) =>
  fc.assert(fc.property(...property), {seed: 2263, numRuns: 1000});

const NAMES = 'MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY SUNDAY'.split(
  ' ',
);
const SHORT = 'MON TUES WED THURS FRI SAT SUN'.split(' ');
const WEEK = [1, 2, 3, 4, 5, 6, 7];
const spelling = fc.constantFrom(NAMES, SHORT);

const writtenDays = fc.oneof(
  fc
    .tuple(
      fc.subarray(WEEK, {minLength: 1}),
      spelling,
      fc.constantFrom(' ', ' & ', '&'),
    )
    .map(([days, names, gap]) => ({
      days,
      text: days.map(day => names[day - 1]).join(gap),
    })),
  fc
    .tuple(
      fc.subarray(WEEK, {minLength: 2, maxLength: 2}),
      spelling,
      fc.constantFrom('-', ' - ', ' THRU '),
    )
    .map(([[first, last], names, dash]) => ({
      days: WEEK.slice(first - 1, last),
      text: names[first - 1] + dash + names[last - 1],
    })),
);

const two = number => String(number).padStart(2, '0');

function timeAt(halfHours) {
  const [hour, minute] = [Math.floor(halfHours / 2) % 24, (halfHours % 2) * 30];
  const clock = `${two(hour)}:${two(minute)}`;
  const digits = `${hour % 12 || 12}${minute ? ':30' : ''}${hour < 12 ? 'AM' : 'PM'}`;
  return {clock, text: {'00:00': 'MIDNIGHT', '12:00': 'NOON'}[clock] ?? digits};
}

const writtenHours = fc
  .tuple(
    fc.nat(47),
    fc.integer({min: 1, max: 24}),
    fc.constantFrom('-', ' - ', ' TO '),
  )
  .map(([start, length, dash]) => {
    const [from, to] = [timeAt(start), timeAt(start + length)];
    return {from: from.clock, to: to.clock, text: from.text + dash + to.text};
  });

const few = arbitrary => fc.array(arbitrary, {minLength: 1, maxLength: 3});

const writtenSign = fc
  .record({
    heading: fc.constantFrom(
      ['NO PARKING (SANITATION BROOM SYMBOL)', 'cleaning'],
      ['NO PARKING', 'noParking'],
      ['MOON & STARS (SYMBOLS) NO STANDING', 'noStanding'],
      ['3 HMP COMMERCIAL VEHICLES ONLY', 'metered'],
      ['STAR (SYMBOL) AVO DEPT OF SANITATION', 'reserved'],
    ),
    slots: few(fc.tuple(writtenDays, few(writtenHours))),
    daysFirst: fc.boolean(),
    tail: fc.constantFrom(
      '',
      '<->',
      '--> (SUPERSEDES SP-1CA)',
      'W/SINGLE ARROW',
    ),
  })
  .map(({heading: [words, type], slots, daysFirst, tail}) => ({
    text: [
      words,
      ...slots
        .flatMap(([days, hours]) =>
          daysFirst ? [days, ...hours] : [...hours, days],
        )
        .map(({text}) => text),
      tail,
    ].join(' '),
    rules: slots.flatMap(([{days}, hours]) =>
      hours.map(({from, to}) => ({type, days, from, to})),
    ),
  }));

test('any schedule, written in any of the city’s ways, is read back exactly', () => {
  holds(writtenSign, fc.constantFrom(' ', '   '), ({text, rules}, gap) => {
    assert.deepEqual(readSign(text.replaceAll(' ', gap)).rules, rules);
  });
});

test('one unknown word, anywhere, leaves a sign unread', () => {
  const unknown = fc.oneof(
    fc.constantFrom(
      'UNLESS',
      'NOT',
      'HOLIDAYS',
      'MONDY',
      '(ODD WEEKS)',
      '25:00',
    ),
    fc.stringMatching(/^Z[A-Z]{1,8}$/),
  );
  holds(writtenSign, unknown, fc.nat(), ({text}, word, place) => {
    const words = text.split(' ');
    words.splice(place % (words.length + 1), 0, word);
    const {understood, rules} = readSign(words.join(' '));
    assert.deepEqual([understood, rules], [false, []]);
  });
});

test('any text at all gets a title, and rules that fit the contract', () => {
  const jumbled = writtenSign.chain(({text}) =>
    fc
      .oneof(fc.subarray(text.split(' ')), fc.shuffledSubarray(text.split(' ')))
      .map(words => words.join(' ')),
  );
  holds(fc.oneof(fc.string({unit: 'binary'}), jumbled), text => {
    const {title, understood, rules} = readSign(text);
    assert.ok(title && (understood || rules.length === 0));
    parkingSchema.shape.items.element.shape.rules.parse(rules);
  });
});
