import {presentSection} from '../../components/report/model/presentSection';
import {crimePart, READER} from '../support/fixtures';

const typical = {
  borough: 'BK',
  addresses: 1000,
  count: 24,
  priorCount: 30,
  trendPct: -20,
};
const present = (count, fields) =>
  presentSection('crime', crimePart({count}, fields), READER);

test.each([40, 0])(
  'a count of %i stands beside the typical count, its trend and its method',
  count => {
    const {line, blocks, notes} = present(count, {typical});
    expect(line).toMatch(/against 24 near a typical Brooklyn address$/);
    expect(blocks[0].bars.map(({value}) => value)).toEqual([count, 24]);
    expect(blocks[1].text).toBe(
      'Near a typical address: down 20% from 30 in the 90 days before.',
    );
    expect(notes.join(' ')).toMatch(
      /\(the median\) of 1,000 Brooklyn addresses/,
    );
  },
);

test('a missing yardstick is left out, not shown as zero', () => {
  const {line, blocks} = present(40);
  expect(JSON.stringify([line, blocks])).not.toMatch(/typical/);
});
