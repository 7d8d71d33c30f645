import {RADIUS_M, type ReportPart, type RestaurantRecord} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {formatNumber, plural} from '../../../common/numbers';
import type {Block, RowView} from '../model/blocks';
import {areaScope, previewRows, unpublished, within} from '../model/phrases';
import type {Presenter, Reader} from '../model/presenter';
import {CARDS, restaurantRow} from './restaurantRow';

type Part = ReportPart<'restaurants'>;

const NOTES = [
  'The grade is the one that should hang in the window, from the latest inspection that gave one. An A is 0 to 13 violation points, a B 14 to 27 and a C 28 or more.',
  'A restaurant that misses an A keeps its old grade until it is inspected again. “Grade pending” means that it missed an A again and awaits a hearing, or that it has reopened after a closure.',
  'Critical findings are those most likely to make someone ill. A restaurant can have one and still earn an A.',
  '“Closed” means that the Health Department closed it and no reopening is on record. The city lists only restaurants that it believes are still in business.',
];

const countOf = ({summary}: Part, card: string): number =>
  summary.byCard.find(({type}) => type === card)?.count ?? 0;

function gradeSentence(part: Part): string {
  const [top, closed] = [countOf(part, 'A'), countOf(part, 'closed')];
  return compact([
    top > 0 &&
      `${formatNumber(top)} ${plural(top, 'has', 'have')} an A in the window.`,
    closed > 0 &&
      `${formatNumber(closed)} ${plural(closed, 'is', 'are')} closed by the Health Department.`,
  ]).join(' ');
}

function blocks(part: Part, reader: Reader): Block[] {
  const row = (item: RestaurantRecord): RowView => restaurantRow(item, reader);
  const shares = Object.entries(CARDS)
    .map(([card, {text, tone}]) => ({
      label: text,
      tone,
      value: countOf(part, card),
    }))
    .filter(({value}) => value > 0);
  return compact<Block>([
    {type: 'shares', heading: 'In the window', shares},
    previewRows(
      'Nearest',
      part.items.filter(({status}) => !status),
      row,
    ),
    previewRows(
      'Closed by the Health Department',
      part.items.filter(({status}) => status),
      row,
    ),
  ]);
}

export const restaurantsPresenter: Presenter<'restaurants'> = {
  order: 'nearest',
  row: restaurantRow,
  account(part, reader) {
    const {count} = part.summary;
    const through = part.sources[0]?.dataThrough;
    const scope = dotted(
      through && `As of ${formatDay(through)}`,
      areaScope(RADIUS_M.restaurants, reader),
    );
    const radius = within(RADIUS_M.restaurants, reader);
    if (!part.published) {
      return unpublished(scope);
    }
    return count === 0
      ? {
          scope,
          outcome: 'none',
          headline: `No restaurants ${radius}`,
          blocks: [],
          notes: [],
        }
      : {
          scope,
          outcome: 'found',
          count,
          headline: `${plural(count, 'restaurant')} ${radius}`,
          detail: gradeSentence(part) || undefined,
          blocks: blocks(part, reader),
          notes: NOTES,
        };
  },
};
