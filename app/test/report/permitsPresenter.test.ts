import {
  presentList,
  presentSection,
} from '../../components/report/model/presentSection';
import {part, READER, source} from '../support/fixtures';

const NONE = {count: 0, coverage: 'complete'};
const permit = fields => ({
  id: 'permit-1',
  kind: 'permits',
  title: 'Plumbing',
  status: 'inForce',
  since: '2025-03-02',
  lastDay: '2027-03-01',
  renewals: 2,
  ...fields,
});
const permitsPart = (summary, fields) =>
  part({
    asOf: '2027-01-06',
    match: 'building',
    published: true,
    sheds: [],
    summary: {
      count: 0,
      otherCount: 0,
      majorWork: NONE,
      closures: NONE,
      ...summary,
    },
    ...fields,
  });
const present = (summary, fields) =>
  presentSection('permits', permitsPart(summary, fields), READER);
const findings = view => view.blocks[0].facts.map(({value}) => value);

test('it counts the permits in force, and names the day and the match', () => {
  const view = present(
    {count: 1, otherCount: 2},
    {items: [permit()], match: 'lot'},
  );
  expect(view.line).toBe('1 permit in force, counting the whole lot');
  expect(view.detail).toMatch(/^2 other permits/);
  expect(view.scope).toBe('As of Jan 6, 2027 · The whole lot');
});

test('a row gives a last day only where it still means something', () => {
  const items = ['inForce', 'expired', 'finished'].map(status =>
    permit({status}),
  );
  const {rows} = presentList('permits', permitsPart({}, {items}), READER);
  expect(rows.map(({badge, meta}) => [badge.text, meta])).toEqual([
    ['In force', 'Through Mar 1, 2027 · Renewed twice'],
    ['Expired', 'Ended Mar 1, 2027 · Renewed twice'],
    ['Finished', 'Issued Mar 2, 2025 · Renewed twice'],
  ]);
});

test('a shed says since when, and a lapsed one is not called gone', () => {
  const shed = {since: '2022-07-04', lastDay: '2027-02-15', lapsed: false};
  expect(present({}, {sheds: [shed]}).blocks[0].facts[0]).toMatchObject({
    value: 'Since Jul 2022',
    note: expect.stringContaining('4 years'),
  });
  expect(findings(present({}, {sheds: [{...shed, lapsed: true}]}))[0]).toBe(
    'May still be up',
  );
});

test('none, partial, unpublished and failed each have their own words', () => {
  expect(findings(present())).toEqual([
    'No permit in force',
    'None found',
    'None found',
  ]);
  expect(
    findings(
      present(
        {
          majorWork: {count: 2, coverage: 'partial'},
          closures: {count: 0, coverage: 'unpublished'},
        },
        {sheds: undefined},
      ),
    ),
  ).toEqual(['Could not be checked', 'At least 2 sites', 'Not published yet']);
  expect(present({}, {published: false}).headline).toBe('Not published yet');
});

test('a failed extra leaves the headline alone, and a failed system does not', () => {
  const failed = main => ({
    sources: [source('Other', {status: 'error', main})],
  });
  const view = present({closures: undefined}, failed(false));
  expect([view.headline, findings(view)[2]]).toEqual([
    'No permits in force',
    'Could not be checked',
  ]);
  expect(present({}, failed(true)).headline).toBe('Could not be checked');
});

test('work nearby is shown for a building with no permit of its own', () => {
  const site = {
    id: 'site-1',
    kind: 'construction',
    title: 'Demolition',
    distanceM: 61,
  };
  const {blocks} = present({majorWork: {...NONE, count: 1}}, {items: [site]});
  expect(blocks[1]).toMatchObject({
    heading: 'Major work nearby',
    rows: [{title: 'Demolition', meta: '200\u00a0ft away'}],
  });
});

test('a shed may be older than it looks while a permit system is down', () => {
  const view = present(
    {count: 1},
    {
      sheds: [{since: '2023-06-26', lastDay: '2027-02-15', lapsed: false}],
      sources: [source('Older', {status: 'error'})],
    },
  );
  expect(findings(view)[0]).toBe('Since at least Jun 2023');
});
