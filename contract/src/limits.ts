/** The app gives up on a request after this long. */
export const REQUEST_TIMEOUT_MS = 10_000;
/** The most records in one reply. Counts are never limited. */
export const PAGE_SIZE = 500;
export const WINDOW_DAYS = 90;
export const TREND_MONTHS = 12;

export const RADIUS_M = {
  block: 150,
  restaurants: 250,
  parking: 50,
  building: 30,
} as const;

export const LIFETIME_SEC = {
  layer: 15 * 60,
  feed: 15 * 60,
  section: 6 * 3600,
  civic: 24 * 3600,
} as const;
