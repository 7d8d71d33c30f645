import {format} from 'date-fns/format';
import type {PlanId} from '../../services/billing/billing';
import type {Entitlement} from '../../services/billing/entitlement';
import {ALLOWANCES, type ProFeature} from '../../services/billing/gates';

const {layers, places} = ALLOWANCES;

export const REASONS: Record<ProFeature, string> = {
  export: 'Export reports with Pro',
  share: 'Share reports with Pro',
  alerts: 'Watch your block with Pro',
  history: 'See past reports with Pro',
  layers: `Show more than ${layers.free} layers with Pro`,
  places: `Save more than ${places.free} places with Pro`,
};

export const PLANS: Record<PlanId, {name: string; per: string}> = {
  monthly: {name: 'Monthly', per: 'a month'},
  yearly: {name: 'Yearly', per: 'a year'},
};

export function describeEntitlement({state, expiresAt}: Entitlement): {
  title: string;
  detail: string;
} {
  const day = expiresAt && format(expiresAt, 'MMM d, yyyy');
  const running = day ? `Pro is on until ${day}.` : 'Pro is on.';
  return {
    none: {
      title: 'Free plan',
      detail: `Every report, ${places.free} saved places and ${layers.free} map layers.`,
    },
    trial: {title: 'Pro trial', detail: running},
    active: {title: 'Pro subscription', detail: running},
    billingIssue: {
      title: 'Your last payment failed',
      detail: `${running} Renew by then to keep it.`,
    },
    expired: {
      title: day ? `Pro ended on ${day}` : 'Pro has ended',
      detail: 'Your places and watch areas are kept. Alerts are paused.',
    },
  }[state];
}
