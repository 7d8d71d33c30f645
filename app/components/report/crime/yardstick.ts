import {BOROUGH_NAMES, type CrimeYardstick} from '@city/contract';
import {counted, formatNumber} from '../../../common/numbers';
import type {Block} from '../model/blocks';
import {trendSentence} from '../model/phrases';

type Comparison = {brief: string; blocks: Block[]; note: string};

export function compareWithTypical(
  count: number,
  typical: CrimeYardstick,
): Comparison {
  const borough = BOROUGH_NAMES[typical.borough];
  return {
    brief: `against ${formatNumber(typical.count)} near a typical ${borough} address`,
    blocks: [
      {
        type: 'bars',
        heading: 'How it compares',
        bars: [
          {label: 'Near this address', value: count},
          {
            label: `Near a typical ${borough} address`,
            value: typical.count,
            tone: 'neutral',
          },
        ],
      },
      {
        type: 'text',
        text: `Near a typical address: ${trendSentence(typical).toLowerCase()}`,
      },
    ],
    note: `The typical address is the middle one (the median) of ${counted(typical.addresses, `${borough} address`, `${borough} addresses`)} picked evenly from the city’s list, each counted over the same distance and days. Busy shopping streets and stations have more reports because more people pass through.`,
  };
}
