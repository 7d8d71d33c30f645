import {RADIUS_M, type Point} from '@city/contract';
import Geolocation from 'react-native-geolocation-service';

const NOT_FOUND =
  'Your location could not be found. Check that location is turned on, or search for the address.';
const TOO_ROUGH =
  'Your location is too approximate to tell the block. Turn on precise location, or search for the address.';

/** Fails with a message that is fit to show. In a browser, the library asks the browser. */
export const currentPosition = (): Promise<Point> =>
  new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        coords.accuracy > RADIUS_M.block
          ? reject(new Error(TOO_ROUGH))
          : resolve({lat: coords.latitude, lon: coords.longitude}),
      () => reject(new Error(NOT_FOUND)),
      {
        accuracy: {android: 'high', ios: 'best'},
        enableHighAccuracy: true,
        timeout: 15_000,
        maximumAge: 10_000,
      },
    ),
  );
