import type * as Native from './permission';

/** A browser prompts only when it is asked for a position. The time limit starts after the answer. */
export const requestLocationPermission: typeof Native.requestLocationPermission =
  () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== error.PERMISSION_DENIED),
        {timeout: 500, maximumAge: Infinity},
      ),
    );

export const isLocationGrantedAgain: typeof Native.isLocationGrantedAgain =
  async () =>
    (await navigator.permissions.query({name: 'geolocation'})).state ===
    'granted';
