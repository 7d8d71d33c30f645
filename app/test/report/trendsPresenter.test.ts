import {valuesInWords} from '../../components/report/model/chartText';
import {presentSection} from '../../components/report/model/presentSection';
import {part, READER, source} from '../support/fixtures';

const every = value => Array(12).fill(value);
const ending = (...values) => [...every(0), ...values].slice(-12);

/** Each month is a count, or the name of a gap. */
function present(
  {crime = every(0), requests = every(0), visits = every(0)},
  fields,
) {
  const monthsOf = (values, extra) =>
    values.map((value, index) => ({
      month: `2026-${String(index + 1).padStart(2, '0')}`,
      ...(typeof value === 'string'
        ? {count: null, gap: value}
        : {count: value, ...extra}),
    }));
  const series = [
    {kind: 'crime', months: monthsOf(crime)},
    {kind: 'complaints311', months: monthsOf(requests, {noise: 0})},
    {kind: 'rodents', months: monthsOf(visits, {failedForRats: 0})},
  ];
  const count = series
    .flatMap(({months}) => months)
    .reduce((sum, month) => sum + month.count, 0);
  return presentSection(
    'trends',
    part({series, summary: {count}, ...fields}),
    READER,
  );
}

test('months that are missing are gaps that say why, and are not a fall', () => {
  const {headline, blocks} = present({
    crime: [
      'failed',
      0,
      0,
      5,
      5,
      5,
      20,
      20,
      20,
      ...Array(3).fill('unpublished'),
    ],
  });
  expect(headline).toBe('Crime up in recent months');
  expect(blocks[0].text).toBe(
    '75 reported crimes in 8 months. July to September had 60, up from 15 in the 3 months before. ' +
      'Could not be checked: January. Not published yet: October to December.',
  );
  expect(valuesInWords(blocks[0].points)).toMatch(
    /^January 2026: Could not be checked; February 2026: 0;/,
  );
});

test.each([
  ['chance', ending(0, 1, 0, 1, 1, 1), /^No clear change/],
  ['a small share', ending(900, 900, 900, 980, 980, 980), /^No clear change/],
  ['a real fall', ending(40, 40, 40, 10, 10, 10), /^311 complaints down/],
])('%s', (_, requests, headline) => {
  expect(present({requests}).headline).toMatch(headline);
});

test('no change is worked out across a gap', () => {
  const {headline, blocks} = present({crime: ending('failed', 1, 50, 50, 50)});
  expect(headline).not.toMatch(/crime/i);
  expect(blocks[0].text).not.toMatch(/before/);
});

test('no rats found is told from no inspections', () => {
  expect(present({visits: every(1)}).blocks[3].text).toBe(
    'No rats found at 12 visits in 12 months.',
  );
  expect(present({}).blocks[3].text).toMatch(/does not mean there are no rats/);
});

test('none, unpublished and failed are three outcomes', () => {
  const unpublished = every('unpublished');
  const sources = [source('311', {status: 'error'})];
  expect(
    [
      present({}),
      present({crime: unpublished, requests: unpublished, visits: unpublished}),
      present({requests: every('failed')}, {sources}),
    ].map(({outcome}) => outcome),
  ).toEqual(['none', 'unpublished', 'unchecked']);
});
