import {z} from 'zod';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  state: z.enum(['none', 'trial', 'active', 'expired', 'billingIssue']),
  /** When Pro ends or ended. After a billing issue, the end of the grace period. */
  expiresAt: z.iso.datetime().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementState = Entitlement['state'];

export const NO_ENTITLEMENT: Entitlement = {isPro: false, state: 'none'};

/** What an entitlement has become by `now`, with no word from billing. */
export function entitlementAt(known: Entitlement, now: number): Entitlement {
  const {isPro, expiresAt} = known;
  return isPro && expiresAt && Date.parse(expiresAt) <= now
    ? {isPro: false, state: 'expired', expiresAt}
    : known;
}
