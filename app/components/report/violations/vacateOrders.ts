import type {BuildingMatch, Extra, VacateOrder} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {compact, dotted} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import type {Finding} from './extraRow';

function extent({wholeBuilding, homes}: VacateOrder): string {
  if (wholeBuilding) {
    return 'the whole building';
  }
  return homes ? counted(homes, 'home') : 'part of the building';
}

/** "2 homes since Nov 26, 2026 (fire damage)". */
const terms = (order: VacateOrder): string =>
  compact([
    extent(order),
    order.date && `since ${formatDay(order.date)}`,
    order.reason && `(${order.reason.toLowerCase()})`,
  ]).join(' ');

const WHERE: Record<BuildingMatch, string> = {
  building: '',
  lot: ' at a building on this lot',
  distance: ' at or next to this spot',
};

export function vacateWarning(
  orders: Extra<VacateOrder[]>,
  match: BuildingMatch,
): string | undefined {
  const standing = Array.isArray(orders)
    ? orders.filter(({inForce}) => inForce)
    : [];
  const subject =
    standing.length === 1
      ? 'A vacate order is'
      : `${standing.length} vacate orders are`;
  return standing.length > 0
    ? `${subject} in force${WHERE[match]}. The city has barred people from living in ${standing.map(terms).join(', and ')}.`
    : undefined;
}

export function describeVacateOrders(orders: VacateOrder[]): Finding {
  const standing = orders.filter(({inForce}) => inForce);
  const lifted = orders.length - standing.length;
  const none = lifted > 0 ? 'None in force' : 'None found';
  return {
    subtitle:
      standing.length > 0 ? `For ${standing.map(terms).join(', and ')}` : none,
    meta: lifted > 0 ? `${formatNumber(lifted)} lifted` : undefined,
    badge: standing.length > 0 ? {text: 'In force', tone: 'danger'} : undefined,
    details: orders.map(order => ({
      label: order.reason ?? 'Reason not given',
      value: order.inForce ? 'In force' : 'Lifted',
      tone: order.inForce ? 'danger' : undefined,
      note: dotted(
        `For ${extent(order)}`,
        order.date && `from ${formatDay(order.date)}`,
        order.liftedAt && `lifted ${formatDay(order.liftedAt)}`,
      ),
    })),
  };
}
