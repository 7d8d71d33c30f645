const PRO_ONLY = {free: 0, pro: Infinity};

/** Every difference between the free tier and Pro: how many of each thing a user may have. */
export const ALLOWANCES = {
  export: PRO_ONLY,
  share: PRO_ONLY,
  /** Watch areas, and the alerts that they raise. */
  alerts: PRO_ONLY,
  history: PRO_ONLY,
  layers: {free: 3, pro: 9},
  places: {free: 5, pro: 50},
};
export type ProFeature = keyof typeof ALLOWANCES;

export const allowance = (feature: ProFeature, isPro: boolean): number =>
  ALLOWANCES[feature][isPro ? 'pro' : 'free'];

/** `wanted` is how many layers or places the user would have afterwards. */
export const allows = (
  feature: ProFeature,
  isPro: boolean,
  wanted = 1,
): boolean => wanted <= allowance(feature, isPro);
