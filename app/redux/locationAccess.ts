import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  isLocationGrantedAgain,
  requestLocationPermission,
} from '../services/location/permission';
import {locationAnswered} from './settings';
import {store, useAppSelector} from './store';

// Remembered here, because Android does not tell a refusal from a question never asked.
const remember = (allowed: boolean): boolean =>
  store.dispatch(locationAnswered(allowed)).payload;

export const askForLocation = (): Promise<boolean> =>
  requestLocationPermission().then(remember);

const checkAgain = (): Promise<boolean> =>
  isLocationGrantedAgain().then(
    granted => granted && remember(true),
    () => false,
  );

/** After a refusal, looks again whenever the app comes back to the front. */
export function useLocationDenied(): boolean {
  const denied = useAppSelector(({settings}) => settings.locationDenied);
  useEffect(() => {
    if (denied) {
      checkAgain();
      return focusManager.subscribe(focused => focused && checkAgain());
    }
  }, [denied]);
  return denied;
}
