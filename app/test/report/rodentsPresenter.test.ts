import {
  presentList,
  presentSection,
} from '../../components/report/model/presentSection';
import {part, READER} from '../support/fixtures';

const on = day => `${day}T10:00:00-05:00`;
const tally = counts =>
  Object.entries(counts).map(([type, count]) => ({type, count}));
const NEVER = {match: 'building', count: 0, byResult: []};
const NEARBY = {
  count: 3,
  failedForRats: 1,
  byResult: tally({treatment: 2, rats: 1}),
};

const rodents = fields =>
  part({
    period: {from: '2026-10-07', to: '2027-01-04'},
    summary: {count: 0, failedForRats: 0, byResult: []},
    ...fields,
  });
const present = fields => presentSection('rodents', rodents(fields), READER);

test.each([
  [{building: NEVER}, 'none'],
  [{building: NEVER, summary: NEARBY}, 'found'],
  [{building: {...NEVER, count: 1, byResult: tally({treatment: 1})}}, 'found'],
])('never inspected is not "no rats" (%#)', (fields, outcome) => {
  const view = present(fields);
  expect(view.outcome).toBe(outcome);
  expect(view.line).toMatch(/no inspection of this/i);
  expect(view.detail).toMatch(/does not mean there are no rats/);
});

test('a history that could not be checked is not "never inspected"', () => {
  expect(present({}).line).toBe('This building’s history could not be checked');
});

test('a pass does not hide earlier rats, and the building comes before the area', () => {
  const view = present({
    summary: NEARBY,
    building: {
      match: 'lot',
      count: 3,
      byResult: tally({rats: 2, passed: 1}),
      lastRatsAt: on('2024-01-09'),
      lastInspection: {result: 'passed', date: on('2024-02-01')},
    },
  });
  expect(view.line).toBe(
    'The last inspection on this lot, in February 2024, found no rats, while 1 of 3 visits nearby in 90 days found rats',
  );
  expect(view.detail).toMatch(
    /2 inspections on record, most recently on Jan 9, 2024/,
  );
  expect(view.blocks.flatMap(({heading}) => heading || [])).toEqual([
    'The whole lot',
    'Nearby',
  ]);
});

test('the list can be filtered by place and by result', () => {
  const items = [
    {id: '1', result: 'otherFailure', atBuilding: true},
    {id: '2', result: 'rats'},
  ];
  expect(
    presentList('rodents', rodents({items}), READER).rows.map(({tags}) => tags),
  ).toEqual([
    ['This address', 'Failed for another reason'],
    ['Nearby', 'Failed for rats'],
  ]);
});
