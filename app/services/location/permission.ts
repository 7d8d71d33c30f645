import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

/** Shows the system's prompt if the user has not answered it. False means a refusal. */
export async function requestLocationPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // Android 12 ignores a request for the precise location alone.
    const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);
    return Object.values(answers).includes('granted');
  }
  // "disabled" is the switch for the whole phone, and says nothing about this app.
  const answer = await Geolocation.requestAuthorization('whenInUse');
  return answer === 'granted' || answer === 'disabled';
}

/** Whether a refusal has been undone in the system's settings. Before one, iOS would prompt. */
export const isLocationGrantedAgain = async (): Promise<boolean> =>
  Platform.OS === 'android'
    ? PermissionsAndroid.check(COARSE)
    : (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
