import fc from 'fast-check';
import {convert} from 'html-to-text';
import {fileName} from '../../components/export/document/fileName';
import {reportDocument} from '../../components/export/document/reportDocument';
import {sparklineChart} from '../../components/export/html/charts';
import {writeHtml} from '../../components/export/html/writeHtml';
import {wrapped} from '../../components/export/text/lines';
import {writeText} from '../../components/export/text/writeText';
import {ADDRESS, crimePart, READER, source} from '../support/fixtures';

fc.configureGlobal({seed: 20270106, numRuns: 200});

const FONTS = {regular: 'AAAA', bold: 'BBBB'};

// prettier-ignore
const TRICKS = ['<script>', '</title>', '</style>', '<!--', '<img src=x onerror=a()>', '"', "'", '&amp;', '../', '/', '\\', '%2F', '#', '🐀', 'é', '\n', '\u202e', ' '];
const hostileText = fc
  .array(fc.oneof(fc.constantFrom(...TRICKS), fc.string({unit: 'grapheme'})))
  .map(pieces => `x${pieces.join('')}`);

const reportOf = (part, fields = {}) =>
  reportDocument(
    {
      address: ADDRESS,
      everyRecord: true,
      sections: [{kind: 'crime', part}],
      ...fields,
    },
    READER,
  );

/** A report with every kind of block, where every word is `text` and every link is `url`. */
function reportSaying(text, url = 'https://example.org/') {
  const link = {label: text, url};
  const facts = [{label: text, value: text, note: text}];
  const words = {title: text, subtitle: text, meta: text};
  const rows = [{...words, link, details: facts, badge: {text, tone: 'good'}}];
  const values = [3, 0, 7].map(value => ({label: text, value}));
  const sources = [{name: text, url, recency: text}];
  const blocks = [
    {type: 'text', text},
    {type: 'notice', text, tone: 'caution'},
    {type: 'link', link},
    {type: 'facts', facts},
    {type: 'rows', rows},
    {type: 'bars', bars: values},
    {type: 'shares', shares: values},
    {type: 'columns', columns: values},
    {type: 'sparkline', text, points: [...values, {label: text, value: null}]},
    {type: 'week', text, days: [2]},
  ].map(block => ({...block, heading: text}));
  const saying = names =>
    Object.fromEntries(names.split(' ').map(name => [name, text]));
  return {
    ...saying('title address street whereabouts label dates'),
    building: {facts, sources, note: text},
    warnings: [text],
    sections: [
      {
        ...saying('figure headline statement detail scope line caveat'),
        kind: 'crime',
        title: 'Crime',
        gaps: [text],
        notes: [text],
        records: {heading: text, rows},
        blocks,
        sources,
      },
    ],
  };
}

const tagsOf = html => html.replace(/href="[^"]*"/g, '').match(/<[^>]*>/g);

test('no text or link changes the tags of the page', () => {
  const plain = tagsOf(writeHtml(reportSaying('x'), FONTS));
  fc.assert(
    fc.property(hostileText, text => {
      const url = `https://example.org/${text.replace(/\s/g, '')}`;
      expect(tagsOf(writeHtml(reportSaying(text, url), FONTS))).toEqual(plain);
    }),
  );
});

test('a place’s name reads back as it was typed', () => {
  const label = `<b>Mom's</b> "2/F" &amp; 🐀`;
  const report = reportOf(crimePart({count: 1}), {label});
  expect(convert(writeHtml(report, FONTS), {wordwrap: false})).toContain(label);
  expect(writeText(report)).toContain(label);
});

test.each([
  // eslint-disable-next-line no-script-url
  'javascript:alert(1)',
  'file:///private/notes',
  'data:text/html,hello',
  '//example.org/page',
  'https://example.org/\nsecond line',
])('%j is not written as a link', url => {
  const report = reportSaying('x', url);
  expect(writeHtml(report, FONTS).match(/href="[^#]/g)).toBeNull();
  expect(writeText(report)).not.toContain(url);
});

test('any address makes a plain file name that keeps its date', () => {
  fc.assert(
    fc.property(hostileText, label => {
      expect(
        fileName({...ADDRESS, label: label.slice(1).repeat(9)}, READER.now),
      ).toMatch(/^([A-Za-z0-9][A-Za-z0-9-]{0,80})?Brooklyn-2027-01-0[67]$/);
    }),
  );
});

test.each([
  ['41-07 Larkspur Lane, Queens', '41-07-Larkspur-Lane'],
  ["75 1/2 St. Mark's Place, Brooklyn", '75-1-2-St-Marks-Place'],
  ['9 Peña Way, Bronx', '9-Pena-Way'],
])('the file of %s starts with %s', (label, start) => {
  expect(fileName({...ADDRESS, label}, new Date(2027, 0, 6).getTime())).toBe(
    `${start}-Brooklyn-2027-01-06`,
  );
});

test('wrapping keeps every word, within 72 columns', () => {
  const word = fc.stringMatching(/^[!-~]{1,30}$/);
  fc.assert(
    fc.property(fc.array(word, {minLength: 1, size: 'medium'}), words => {
      const text = wrapped(words.join(' \n'), '- ');
      expect(text.slice(2).split(/\s+/)).toEqual(words);
      expect(
        text.split('\n').filter(line => !/^[- ] \S.{0,69}$/.test(line)),
      ).toEqual([]);
    }),
  );
});

test('every size is a whole number of pixels', () => {
  const html = writeHtml(reportSaying('x'), FONTS);
  expect(html).not.toMatch(/\d%|\.\d|NaN|Infinity/);
});

test('a record’s details leave out only what its row already says', () => {
  const [crime] = crimePart({count: 1}).items;
  const items = [
    {...crime, detail: 'Street', occurredAt: '2026-08-30T22:00:00-04:00'},
  ];
  const [section] = reportOf(crimePart({count: 1}, {items})).sections;
  expect(section.records.rows[0].details).toEqual([
    {label: 'Happened', value: 'Aug 30, 2026, 10 pm'},
  ]);
});

test('a list that lacks a source is not called every record', () => {
  const sources = [source('Up'), source('Down', {status: 'error'})];
  const [section] = reportOf(crimePart({count: 3}, {sources})).sections;
  expect(section.records.heading).toBe('3 records. Missing: Down.');
});

test('a larger month is drawn clearly higher', () => {
  const chart = sparklineChart([0, 50].map(value => ({label: 'May', value})));
  const [zero, peak] = String(chart).match(/(?<=cy=")\d+/g);
  expect(zero - peak).toBeGreaterThan(30);
});
