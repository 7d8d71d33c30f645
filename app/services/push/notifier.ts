import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Linking, Platform} from 'react-native';
import {colors} from '../../styles/tokens';
import type {Notifier} from './push';
import {listenForTaps, reportTap} from './taps';

const CHANNEL = {id: 'alerts', name: 'Watch area alerts'};

/** Android reads a notification's text as HTML. */
const asText = (text: string): string =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

export async function handleNotificationEvent({
  type,
  detail,
}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification?.id);
  }
}

async function isPermitted(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

export const notifier: Notifier = {
  isPermitted,
  requestPermission: () => notifee.requestPermission().then(isPermitted),
  openSettings: () => Linking.openSettings(),
  withdraw: ids => notifee.cancelDisplayedNotifications(ids),

  async show({id, title, body}) {
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      android: {
        channelId: await notifee.createChannel(CHANNEL),
        smallIcon: 'ic_notification',
        color: colors.accentText,
        onlyAlertOnce: true,
        // Without it, a tap does not open the app.
        pressAction: {id: 'default'},
      },
      // The open app says it itself.
      ios: {foregroundPresentationOptions: {alert: false, banner: false}},
    });
  },

  onTap(listener) {
    const stops = [
      listenForTaps(listener),
      notifee.onForegroundEvent(handleNotificationEvent),
    ];
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification.id));
    return () => stops.forEach(stop => stop());
  },
};
