/* eslint-env jest */
const {EventType, AuthorizationStatus} = jest.requireActual(
  '@notifee/react-native/dist/types/Notification',
);
const validate = jest.requireActual(
  '@notifee/react-native/dist/validators/validateNotification',
).default;

/** The phone's side: its permission, its tray, and the notification that started the app. */
const phone = {};
const reset = () =>
  Object.assign(phone, {
    permitted: true,
    tray: new Map(),
    launchedBy: undefined,
    listeners: new Set(),
  });
reset();

const settings = async () => ({
  authorizationStatus:
    AuthorizationStatus[phone.permitted ? 'AUTHORIZED' : 'DENIED'],
});

const notifee = {
  requestPermission: jest.fn(settings),
  getNotificationSettings: settings,
  isChannelBlocked: async () => false,
  createChannel: async ({id}) => id,
  displayNotification: jest.fn(async notification => {
    validate(notification);
    phone.tray.set(notification.id, notification);
  }),
  cancelDisplayedNotifications: async (ids = [...phone.tray.keys()]) =>
    ids.forEach(id => phone.tray.delete(id)),
  getInitialNotification: async () =>
    phone.launchedBy ? {notification: phone.launchedBy} : null,
  onBackgroundEvent: jest.fn(),
  onForegroundEvent(listener) {
    phone.listeners.add(listener);
    return () => phone.listeners.delete(listener);
  },
};

module.exports = {
  __esModule: true,
  default: notifee,
  EventType,
  AuthorizationStatus,
  phone,
  reset,
};
