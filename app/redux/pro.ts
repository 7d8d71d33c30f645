import {focusManager} from '@tanstack/react-query';
import {billing} from '../services/billing/billing';
import {
  entitlementAt,
  entitlementSchema,
  type Entitlement,
} from '../services/billing/entitlement';
import {allowance, allows, type ProFeature} from '../services/billing/gates';
import {readPreference} from '../services/storage/preferences';
import {entitlementLearned, entitlementSlice} from './entitlement';
import {store, useAppSelector} from './store';

const CLOCK_CHECK_MS = 5000;

/** By the clock, so right even in the seconds before the screens hear of a lapse. */
export const isProNow = (): boolean =>
  adoptEntitlement(store.getState().entitlement).isPro;

export const adoptEntitlement = (entitlement: Entitlement): Entitlement =>
  store.dispatch(entitlementLearned(entitlementAt(entitlement, Date.now())))
    .payload;

// Read from the device, because a headless task starts with an empty store.
const lastKnown = async (): Promise<Entitlement> =>
  (await readPreference(entitlementSlice.name, entitlementSchema).catch(
    () => undefined,
  )) ?? store.getState().entitlement;

const refreshEntitlement = (): Promise<Entitlement> =>
  billing.getEntitlement().catch(lastKnown).then(adoptEntitlement);

/** For work outside the screens, headless tasks included. Never fails. */
export const checkAllowed = async (feature: ProFeature): Promise<boolean> =>
  allows(feature, (await refreshEntitlement()).isPro);

/** Keeps the entitlement current while the app is open. Returns the way to stop. */
export function followEntitlement(): () => void {
  refreshEntitlement();
  const timer = setInterval(isProNow, CLOCK_CHECK_MS);
  const unsubscribe = focusManager.subscribe(
    focused => focused && refreshEntitlement(),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export const useAllowed = (feature: ProFeature): boolean =>
  useAppSelector(({entitlement}) => allows(feature, entitlement.isPro));

export const useAllowance = (feature: ProFeature): number =>
  useAppSelector(({entitlement}) => allowance(feature, entitlement.isPro));
