import {presentSection} from '../../components/report/model/presentSection';
import {part, READER} from '../support/fixtures';

const PERIOD = {from: '2026-10-07', to: '2027-01-04'};

function present(types, hours = {}, fields = {}) {
  const byType = Object.entries(types).map(([label, count]) => ({
    type: label.toUpperCase(),
    label,
    count,
  }));
  const summary = {
    count: byType.reduce((sum, {count}) => sum + count, 0),
    byType,
    noiseByHour: Array.from({length: 24}, (_, hour) => hours[hour] ?? 0),
  };
  return presentSection(
    'complaints311',
    part({summary, period: PERIOD, ...fields}),
    READER,
  );
}

test.each([
  [
    {'Street noise': 1200, 'Illegal parking': 30, Sewer: 4},
    '1,234 complaints nearby in 90 days, most often street noise (1,200) and illegal parking (30)',
  ],
  [{'Street noise': 1}, '1 complaint nearby in 90 days, about street noise'],
  [{}, 'No records in the last 90 days of 311 data'],
])('the line for %j', (types, line) => {
  expect(present(types).line).toBe(line);
});

test('noise is grouped by time of day, across midnight', () => {
  const {blocks} = present(
    {'Street noise': 63},
    {21: 1, 22: 2, 1: 4, 2: 8, 5: 16, 6: 32},
  );
  expect(blocks[1].columns.map(({value}) => value)).toEqual([
    32, 0, 0, 1, 6, 24,
  ]);
  expect(blocks[2].text).toMatch(
    /^30 of 63 noise complaints were made at night/,
  );
});

test('without noise there is a sentence and no empty chart', () => {
  expect(present({Sewer: 2}).blocks.map(({type}) => type)).toEqual([
    'bars',
    'text',
  ]);
});

test('an empty dataset is not a quiet block', () => {
  expect(present({}, {}, {period: undefined}).outcome).toBe('unpublished');
});
