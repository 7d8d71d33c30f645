import type {WatchArea} from '../services/storage/watchAreas';

export const CHECK_EVERY_MINUTES = 60;

/** Longest waiting first, because the system may stop a background check halfway. */
export const dueAreas = (areas: WatchArea[], now: number): WatchArea[] =>
  areas
    .filter(
      ({enabled, askedAt}) =>
        // In either direction, so that a clock which was set back stops nothing.
        enabled && Math.abs(now - askedAt) >= CHECK_EVERY_MINUTES * 60_000,
    )
    .sort((a, b) => a.askedAt - b.askedAt);
