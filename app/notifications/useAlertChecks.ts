import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAllowed} from '../redux/pro';
import {useWatchAreas} from '../services/storage/watchAreas';
import {showToast} from '../ui/Toaster';
import {checkAlerts} from './checkAlerts';
import {push} from './localPush';

/** How often the open app looks for an area that is due. */
const TIMER_MS = 5 * 60_000;

function checkWhileOpen(): () => void {
  checkAlerts();
  const timer = setInterval(checkAlerts, TIMER_MS);
  const stops = [
    () => clearInterval(timer),
    focusManager.subscribe(focused => focused && checkAlerts()),
    onlineManager.subscribe(online => online && checkAlerts()),
    push.onAlert(({title}) => showToast(title)),
  ];
  return () => stops.forEach(stop => stop());
}

/** Checks run for as long as an area is watched. The background task outlives the screens. */
export function useAlertChecks(): void {
  const allowed = useAllowed('alerts');
  const watching = useWatchAreas()?.some(({enabled}) => enabled && allowed);
  useEffect(() => {
    if (watching !== undefined) {
      // iOS refuses while Background App Refresh is off. The timer still runs.
      (watching ? push.registerDevice() : push.unregisterDevice()).catch(
        () => {},
      );
    }
    return watching ? checkWhileOpen() : undefined;
  }, [watching]);
}
