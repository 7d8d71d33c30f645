import {
  BOROUGH_NAMES,
  type Borough,
  type GovItem,
  type GovList,
} from '@city/contract';
import {compact} from '../../common/lists';

export type Group = {heading: string; note?: string; items: GovItem[]};

/** An empty district is shown only with `whenNone`, which is for a list that is known to be whole. */
export function groupItems(
  {items, district}: GovList,
  borough?: Borough,
  whenNone?: string,
): Group[] {
  const within = (reach: GovItem['near']): GovItem[] =>
    items.filter(({near}) => near === reach);
  const own = within('district');
  return compact<Group>([
    {
      heading: 'In your district',
      note: district && own.length === 0 ? whenNone : undefined,
      items: own,
    },
    borough && {
      heading: `In ${borough === 'BX' ? 'the ' : ''}${BOROUGH_NAMES[borough]}`,
      items: within('borough'),
    },
    {heading: 'Around the city', items: within(undefined)},
  ]).filter(group => group.note || group.items.length > 0);
}
