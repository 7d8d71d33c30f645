import {GOOGLE_MAPS_API_KEY} from '@env';

/** Google Maps draws nothing without a key. */
export const MAP_AVAILABLE: boolean = Boolean(GOOGLE_MAPS_API_KEY);
