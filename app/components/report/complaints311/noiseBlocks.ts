import {counted, formatNumber, plural} from '../../../common/numbers';
import type {Block, Quantity} from '../model/blocks';

const HOURS_EACH = 4;
const TIMES_OF_DAY = [
  {from: 6, label: '6\u00a0am–10\u00a0am'},
  {from: 10, label: '10\u00a0am–2\u00a0pm'},
  {from: 14, label: '2\u00a0pm–6\u00a0pm'},
  {from: 18, label: '6\u00a0pm–10\u00a0pm'},
  {from: 22, label: '10\u00a0pm–2\u00a0am', night: true},
  {from: 2, label: '2\u00a0am–6\u00a0am', night: true},
];

const total = (columns: Quantity[]): number =>
  columns.reduce((sum, {value}) => sum + value, 0);

export function noiseBlocks(byHour: number[]): Block[] {
  const heading = 'Noise by time of day';
  const twoDays = [...byHour, ...byHour];
  const columns = TIMES_OF_DAY.map(({from, label, night}): Quantity => ({
    label,
    value: twoDays.slice(from, from + HOURS_EACH).reduce((a, b) => a + b),
    tone: night ? 'accent' : 'neutral',
  }));
  const all = total(columns);
  if (all === 0) {
    return [
      {
        type: 'text',
        heading: 'Noise',
        text: 'No noise complaints in this period.',
      },
    ];
  }
  const atNight = total(columns.filter(({tone}) => tone === 'accent'));
  return [
    {type: 'columns', heading, columns},
    {
      type: 'text',
      text: `${formatNumber(atNight)} of ${counted(all, 'noise complaint')} ${plural(atNight, 'was', 'were')} made at night, from 10\u00a0pm to 6\u00a0am.`,
    },
  ];
}
