import {API_URL} from '@env';

export const SERVER_URL: string = API_URL || 'http://127.0.0.1:3000';

/** A release build never sends an address in the clear. */
export const SERVER_IS_SAFE: boolean =
  __DEV__ || /^https:\/\//i.test(SERVER_URL);
