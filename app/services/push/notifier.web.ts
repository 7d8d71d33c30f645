import type {Notifier} from './push';
import {listenForTaps, reportTap} from './taps';

const supported = 'Notification' in window;
const shown = new Map<string, Notification>();

export const notifier: Notifier = {
  isPermitted: async () => supported && Notification.permission === 'granted',
  requestPermission: async () =>
    supported && (await Notification.requestPermission()) === 'granted',
  onTap: listenForTaps,

  async show({id, title, body}) {
    const notification = new Notification(title, {body, tag: id});
    notification.onclick = () => {
      window.focus();
      reportTap(id);
    };
    shown.set(id, notification);
  },

  async withdraw(ids = [...shown.keys()]) {
    for (const id of ids) {
      shown.get(id)?.close();
      shown.delete(id);
    }
  },
};
