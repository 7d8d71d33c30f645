import type {Entitlement, EntitlementState} from './entitlement';
import {localBilling} from './localBilling';

export type PlanId = 'monthly' | 'yearly';

export type Offer = {
  planId: PlanId;
  /** Written with its currency, as a store gives it. */
  price: string;
  /** Absent once the user has had a trial. */
  trialDays?: number;
};

export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Only billing that takes no payment has this. */
  simulate?(state: EntitlementState): Promise<Entitlement>;
}

export const billing: Billing = localBilling;
