import {backgroundTask} from '../services/push/backgroundTask';
import {notifier} from '../services/push/notifier';
import type {Push} from '../services/push/push';
import {alertListeners} from './announceAlerts';
import {checkAlerts} from './checkAlerts';
import {CHECK_EVERY_MINUTES} from './dueAreas';

/** Push with no vendor: the device checks for itself and raises its own notifications. */
export const push: Push = {
  requestPermission: notifier.requestPermission,
  registerDevice: () =>
    backgroundTask.schedule(CHECK_EVERY_MINUTES, checkAlerts),
  unregisterDevice: backgroundTask.cancel,
  onAlert(listener) {
    alertListeners.add(listener);
    return () => alertListeners.delete(listener);
  },
};
