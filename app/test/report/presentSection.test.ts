import {
  presentList,
  presentSection,
} from '../../components/report/model/presentSection';
import {crimePart, READER, source} from '../support/fixtures';

const present = (summary, fields) =>
  presentSection('crime', crimePart(summary, fields), READER);
const withFailure = fields => ({
  sources: [source('Answered'), source('Down', {status: 'error', ...fields})],
});

test('a count with a failed main source reads "at least" and names it', () => {
  const view = present({count: 3}, withFailure());
  expect(view.figure).toBe('At least 3');
  expect(view.line).toMatch(/^At least 3 crimes .*\(missing: Down\)$/);
});

test('a zero with a failed main source is not a zero', () => {
  expect(present({count: 0}, withFailure())).toMatchObject({
    outcome: 'unchecked',
    line: 'Could not be checked (missing: Down)',
  });
});

test('a failed extra source is named, and leaves the count exact', () => {
  expect(present({count: 3}, withFailure({main: false}))).toMatchObject({
    figure: '3',
    gaps: ['Could not be checked: Down.'],
  });
});

test('a line from an expired reply or a frozen dataset gives its date', () => {
  const from = fields =>
    present({count: 0}, {sources: [source('Old', fields)]});
  expect(
    from({status: 'stale', fetchedAt: '2027-01-01T09:00:00-05:00'}).line,
  ).toMatch(/\(as of Jan 1, 2027\)$/);
  expect(from({frozen: true, dataThrough: '2026-06-11'})).toMatchObject({
    line: expect.stringMatching(/\(as of Jun 11, 2026\)$/),
    gaps: ['The city has added nothing since Jun 11, 2026: Old.'],
  });
});

test('none found and not published are told apart', () => {
  expect(present({count: 0}).headline).toBe(
    'No records in the last 90 days of police data',
  );
  expect(present({count: 0}, {period: undefined}).headline).toBe(
    'Not published yet',
  );
});

test.each([
  [
    {count: 5, priorCount: 0, trendPct: 500},
    '5 against none in the 90 days before.',
  ],
  [
    {count: 50, priorCount: 40, trendPct: 25},
    'Up 25% from 40 in the 90 days before.',
  ],
  [
    {count: 3, priorCount: 1, trendPct: 200},
    '3 against 1 in the 90 days before (+200%).',
  ],
  [
    {count: 3},
    'The 90 days before could not be checked, so there is no trend.',
  ],
])('the trend of %j', (summary, sentence) => {
  expect(present(summary).detail).toBe(sentence);
});

test('a cut list says how it was cut', () => {
  expect(presentList('crime', crimePart({count: 1155}), READER).cut).toBe(
    'The 500 newest of 1,155',
  );
});
