export const ALERT_CATEGORIES = [
  'violations',
  'complaints311',
  'streetConditions',
  'permits',
  'crime',
] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];
