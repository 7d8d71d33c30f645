import {dotted} from '../common/lists';
import {notifier} from '../services/push/notifier';
import type {AlertMessage} from '../services/push/push';
import {
  markAnnounced,
  unannouncedAlerts,
  type Alert,
} from '../services/storage/alerts';
import {readPlace} from '../services/storage/places';
import {findWatchArea} from '../services/storage/watchAreas';
import {alertHeading} from './categories';

export const alertListeners = new Set<(message: AlertMessage) => void>();

async function messageOf(alert: Alert): Promise<AlertMessage> {
  const {id, watchAreaId, title, grouped, records, sample} = alert;
  const place = await readPlace((await findWatchArea(watchAreaId)).placeId);
  return {
    id,
    title: alertHeading(alert, place),
    body: dotted(
      sample && 'Sample data',
      title,
      !grouped && records[0]?.address,
    ),
  };
}

/** Shows every stored alert that has not been shown, those of an interrupted check too. */
export async function announceAlerts(): Promise<void> {
  for (const alert of await unannouncedAlerts()) {
    const message = await messageOf(alert);
    if (await notifier.isPermitted()) {
      await notifier.show(message);
    }
    await markAnnounced(alert.id);
    alertListeners.forEach(listener => listener(message));
  }
}
