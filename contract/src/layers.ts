export const LAYER_KEYS = [
  'incidents',
  'complaints311',
  'restaurants',
  'construction',
  'closures',
  'violations',
  'rodents',
  'schools',
  'parking',
] as const;
export type LayerKey = (typeof LAYER_KEYS)[number];
