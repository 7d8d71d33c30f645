import {
  presentList,
  presentSection,
} from '../../components/report/model/presentSection';
import {part, READER, source} from '../support/fixtures';

const street = 'Marlow Street';
const on = (day, from = '08:30', to = '10:00') => ({
  from: `${day}T${from}:00-05:00`,
  to: `${day}T${to}:00-05:00`,
});
const curb = (side, cleanings = [], suspended = []) => ({
  id: side,
  street,
  side,
  cleanings,
  suspended,
});

const sign = (side, type, days, what, when) => ({
  id: `${side}-${when}`,
  curbId: side,
  street,
  side,
  title: `${what}: ${when}`,
  signText: 'THE CITY’S TEXT',
  understood: true,
  broom: type === 'cleaning',
  rules: [{type, days}],
  statements: [{what, when}],
  distanceM: 12,
});
const broom = (side, days, when) =>
  sign(side, 'cleaning', days, 'Street cleaning', when);
const ban = side =>
  sign(
    side,
    'noStanding',
    [1, 2, 3, 4, 5, 6, 7],
    'No standing',
    'At all times',
  );
const unread = (side, fields) => ({
  ...ban(side),
  title: 'ODD WORDS',
  understood: false,
  rules: [],
  statements: [],
  ...fields,
});

const BLOCK = {
  items: [
    broom('N', [1], 'Monday, 8:30 am to 10 am'),
    broom('S', [2], 'Tuesday, 10:30 am to noon'),
    ban('S'),
  ],
  curbs: [
    curb('N', [on('2027-01-11'), on('2027-01-25')], [on('2027-01-18')]),
    curb('S', [on('2027-01-12', '10:30', '12:00')]),
  ],
  meters: [],
  published: true,
  cleaningsThrough: '2027-01-25',
  suspensionsThrough: '2027-12-31',
  suspensionsUrl: 'https://www.nyc.gov/',
};

const view = (fields = {}, now = '2027-01-10T12:00Z') =>
  presentSection('parking', part({...BLOCK, ...fields}), {
    ...READER,
    now: Date.parse(now),
  });

test.each([
  [
    '2027-01-11T13:29Z',
    'Next cleaning Mon, Jan 11, 8:30 am to 10 am, on Marlow Street, north side',
  ],
  [
    '2027-01-11T13:30Z',
    'Cleaning under way Mon, Jan 11, 8:30 am to 10 am, on Marlow Street, north side',
  ],
  [
    '2027-01-11T15:00Z',
    'Next cleaning Tue, Jan 12, 10:30 am to noon, on Marlow Street, south side',
  ],
  [
    '2027-02-01T00:00Z',
    'Next cleaning not known, as this report’s dates have run out',
  ],
])('the same report, read at %s, says "%s"', (now, line) => {
  expect(view({}, now).line.replace(/\s/g, ' ')).toBe(line);
});

test('each side has its own week and its own rules', () => {
  expect(view().blocks.slice(0, 3)).toMatchObject([
    {type: 'week', heading: 'Marlow Street, north side', days: [1]},
    {type: 'week', heading: 'Marlow Street, south side', days: [2]},
    {type: 'rows', rows: [{title: 'No standing', subtitle: 'At all times'}]},
  ]);
});

test('a skipped holiday is named, and what is not known is said', () => {
  const {blocks} = view({}, '2027-01-17T12:00Z');
  expect(blocks[0].text).toContain(
    'Next cleaning: Mon, Jan 25. Suspended on Mon, Jan 18.',
  );
  expect(blocks.find(({type}) => type === 'notice').text).toContain(
    'Snow days, and holidays after Dec 31, 2027, are not known.',
  );
  expect(view({suspensionsThrough: '2026-12-31'}).blocks[0].text).toContain(
    'not known for that date',
  );
});

test('two schedules on one curb are both shown', () => {
  const items = [broom('N', [1], 'Monday'), broom('N', [4], 'Thursday')];
  expect(view({items}).blocks[0]).toMatchObject({
    days: [1, 4],
    text: expect.stringContaining('differs along this curb: Monday; Thursday'),
  });
});

test('a cleaning sign that was not understood never reads as no cleaning', () => {
  const odd = unread('E', {broom: true});
  const alone = view({items: [odd], curbs: [curb('E')]});
  expect(alone.line).toBe(
    'Cleaning times could not be read, so check the sign on Marlow Street, east side',
  );
  expect(alone.blocks[1].rows).toMatchObject([
    {title: 'ODD WORDS', badge: {text: 'As written'}},
  ]);
  expect(view({items: [...BLOCK.items, odd]}).line).toContain(
    'could not be read',
  );
});

test('a third curb is one row, which opens all of its rules', () => {
  const {blocks} = view({
    items: [...BLOCK.items, ban('E'), unread('E')],
    curbs: [...BLOCK.curbs, curb('E')],
  });
  const [row] = blocks.find(
    ({heading}) => heading === 'Other curbs nearby',
  ).rows;
  expect(row.title).toBe('Marlow Street, east side');
  expect(row.details.map(({value}) => value)).toEqual([
    'No street cleaning sign found.',
    'At all times',
    'ODD WORDS',
  ]);
});

test('no signs is not free parking, and an empty dataset is not published', () => {
  const nothing = {items: [], curbs: []};
  expect(view(nothing)).toMatchObject({
    outcome: 'none',
    line: expect.stringContaining('does not mean parking is free'),
  });
  expect(view({...nothing, published: false}).outcome).toBe('unpublished');
});

test('a side with no signs is not passed over in silence', () => {
  const said = fields => JSON.stringify(view(fields).blocks);
  expect(said({items: [ban('S')], curbs: [curb('S')]})).toContain(
    'other side of Marlow Street, which may still have rules',
  );
  expect(said({})).not.toContain('other side');
});

test('failed meters are named, and the signs still show', () => {
  const sources = [
    source('Parking signs'),
    source('Parking meters', {main: false, status: 'error'}),
  ];
  expect(view({meters: undefined, sources})).toMatchObject({
    outcome: 'found',
    gaps: ['Could not be checked: Parking meters.'],
  });
});

test('a sign’s row gives its curb and arrow, and says when it has no position', () => {
  const items = [{...ban('S'), distanceM: undefined, arrow: 'E'}];
  expect(
    presentList('parking', part({...BLOCK, items}), READER).rows,
  ).toMatchObject([
    {
      meta: 'Somewhere on this curb · Arrow points east',
      tags: ['Marlow Street, south side', 'No standing'],
    },
  ]);
});
