import {windowCard, type LayerKey} from '@city/contract';
import {shallowEqual} from 'react-redux';
import {mapColors, tones} from '../../../styles/tokens';
import type {IconName} from '../../../ui/Icon';
import {CARDS} from '../../report/restaurants/restaurantRow';
import {LAYER_NAMES} from './layerNames';
import type {Entry, Pin} from './pins';

/** A symbol on a colored disc. `hollow` swaps the two colors. */
export type Mark = {
  color: string;
  icon: IconName;
  letter?: string;
  hollow?: boolean;
};

/** `behind` is the color of a second layer in the stack. */
export type Face = Mark & {badge?: string; behind?: string};

/** A pin as it is drawn. It is flat, so that one which has not changed is not drawn again. */
export type DrawnPin = Face & Omit<Pin, 'entries'> & {label: string};

export const layerMark = (key: LayerKey): Mark => ({
  color: mapColors[key],
  icon: LAYER_NAMES[key].icon,
});

export function entryMark({layer, record}: Entry): Mark {
  const mark = layerMark(layer);
  switch (record.kind) {
    case 'collisions':
      return {...mark, icon: 'car'};
    case 'rodents':
      return {...mark, hollow: record.result === 'passed'};
    case 'violations':
      return {...mark, hollow: record.status === 'closed'};
    case 'restaurants': {
      const card = windowCard(record);
      const color = tones[CARDS[card].tone].text;
      if (card === 'closed') {
        return {color, icon: 'food-off'};
      }
      return card.length === 1 ? {...mark, color, letter: card} : mark;
    }
    default:
      return mark;
  }
}

/** A stack shows a grade, or a clean result, only if all its records have it. */
function stackMark([first, ...others]: Pin['entries']): Mark {
  const mark = entryMark(first);
  return others.every(entry => shallowEqual(entryMark(entry), mark))
    ? mark
    : layerMark(first.layer);
}

export function drawPin({entries, ...pin}: Pin): DrawnPin {
  const [{layer, record}] = entries;
  const rest = entries.length - 1;
  const more = rest > 0 ? `, and ${rest} more` : '';
  const other = entries.find(entry => entry.layer !== layer);
  // On a mixed stack, a plain total would read as that many of the top layer.
  const count = other ? `+${rest}` : String(entries.length);
  return {
    ...pin,
    ...stackMark(entries),
    badge: rest > 0 ? count : undefined,
    behind: other && mapColors[other.layer],
    label: `${LAYER_NAMES[layer].title}: ${record.title}${more}`,
  };
}
