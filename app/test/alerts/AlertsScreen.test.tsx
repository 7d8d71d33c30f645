import notifee, {EventType, phone} from '@notifee/react-native';
import {focusManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {App} from '../../../App';
import {handleNotificationEvent} from '../../services/push/notifier';
import {savePlace} from '../../services/storage/places';
import {writePreference} from '../../services/storage/preferences';
import {keepSnapshot} from '../../services/storage/snapshots';
import {passHours} from '../support/clock';
import {ADDRESS} from '../support/fixtures';
import {launchApp, press} from '../support/launchApp';
import {becomePro} from '../support/pro';
import {feed} from './feeds';
import {checkAfter, inTray, rowsOf, serveFeeds, watchHome} from './steps';

const openTab = async () =>
  fireEvent.press(await screen.findByLabelText(/^Alerts/));

async function addAreaOnScreen() {
  await becomePro();
  await savePlace(ADDRESS, 'Home');
  serveFeeds(feed(['old']));
  await launchApp();
  await openTab();
  await press('Add a watch area');
  await press('Save');
  await screen.findByText(/^Last checked/);
}

async function receiveAlert() {
  const area = await watchHome();
  serveFeeds(feed(['old', 'new']));
  await checkAfter(1);
  const [notification] = phone.tray.values();
  return {area, tap: {type: EventType.PRESS, detail: {notification}}};
}

test('acceptance 9: a new violation brings one notification and an unread alert', async () => {
  await addAreaOnScreen();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(inTray()).toEqual([]);

  const [config, wake] = BackgroundFetch.configure.mock.lastCall;
  expect(config).toMatchObject({
    minimumFetchInterval: 60,
    enableHeadless: true,
    stopOnTerminate: false,
  });
  serveFeeds(feed(['old', 'new']));
  passHours(1);
  await act(() => Promise.all([wake('first'), wake('second')]));
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{title: 'Violation near Home', android: {smallIcon: 'ic_notification'}}],
  ]);
  expect(await screen.findByTestId('alert')).toHaveTextContent(
    /Fault new.*Unread/,
  );
  expect(screen.getByLabelText('Alerts, 1 unread')).toBeVisible();

  await press(/Fault new/);
  expect(await screen.findByText('Housing code violations')).toBeVisible();
  await press('Back');
  await waitFor(() =>
    expect(screen.getByTestId('alert')).not.toHaveTextContent(/Unread/),
  );
  expect(inTray()).toEqual([]);
});

test('acceptance 11: after the trial, areas are shown disabled with an upgrade prompt', async () => {
  await watchHome();
  passHours(8 * 24);
  await launchApp();
  await openTab();
  expect(await screen.findByText(/^Disabled/)).toBeVisible();
  expect(screen.getByLabelText('Watch Home').props).toMatchObject({
    value: false,
    disabled: true,
  });
  expect(BackgroundFetch.stop).toHaveBeenCalled();

  await press('Upgrade');
  await press(/^Subscribe/);
  await waitFor(() =>
    expect(screen.getByLabelText('Watch Home').props.value).toBe(true),
  );
});

test('acceptance 12: deleting a place removes its watch area and its alerts', async () => {
  const {area} = await receiveAlert();
  await keepSnapshot(area.placeId, {payload: '{}', incomplete: 0});
  await savePlace({...ADDRESS, lat: 40.7}, 'Work');
  await launchApp();
  await press('Edit');
  await press('Delete Home');
  expect(
    screen.getByText(/watch areas, alerts and report history/),
  ).toBeVisible();
  await press('Delete');
  await waitFor(() => expect(inTray()).toEqual([]));
  expect((await rowsOf('places')).map(({label}) => label)).toEqual(['Work']);
  expect(
    await Promise.all(['watch_areas', 'alerts', 'snapshots'].map(rowsOf)),
  ).toEqual([[], [], []]);
});

test('a free user who adds an area is sent to the Paywall', async () => {
  await launchApp();
  await openTab();
  await press('Add a watch area');
  expect(await screen.findByTestId('paywall')).toBeVisible();
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('denied permission shows a banner that leads to the settings, until it is granted', async () => {
  phone.permitted = false;
  await addAreaOnScreen();
  serveFeeds(feed(['old', 'new']));
  await checkAfter(1);
  expect(await screen.findByText('Fault new')).toBeVisible();
  expect(inTray()).toEqual([]);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.permitted = true;
  act(() => [false, true].forEach(focused => focusManager.setFocused(focused)));
  await waitFor(() =>
    expect(screen.queryByText(/Notifications are off/)).toBeNull(),
  );
});

test('an area is edited, switched off and deleted', async () => {
  const {area} = await receiveAlert();
  await launchApp();
  await openTab();
  await press('Edit the area around Home');
  await press('Violations', 'checkbox');
  expect(
    screen.getByText('Choose at least one thing to watch for.'),
  ).toBeVisible();
  await press('Permits', 'checkbox');
  await press(/0.6.mi/, 'radio');
  await press('Save');
  await screen.findByText(/Within 0.6.mi · Permits/);
  fireEvent(screen.getByLabelText('Watch Home'), 'valueChange', false);
  await screen.findByText(/^Off/);
  expect([area.radiusM, area.enabled]).toEqual([1000, false]);
  await press('Delete the area around Home');
  await press('Delete');
  await screen.findByText('Watch your block');
  expect(await rowsOf('alerts')).toEqual([]);
});

test('a tap on a notification opens its alert in the open app', async () => {
  const {tap} = await receiveAlert();
  await launchApp();
  await act(async () => phone.listeners.forEach(listener => listener(tap)));
  expect(await screen.findByTestId('alert-details')).toHaveTextContent(
    /Fault new/,
  );
});

test.each([
  [
    'the first notification',
    tap => (phone.launchedBy = tap.detail.notification),
  ],
  ['a background event', handleNotificationEvent],
])(
  'a tap that starts the app, reported as %s, opens its alert',
  async (_, report) => {
    await report((await receiveAlert()).tap);
    await writePreference('settings', {onboarded: true});
    render(<App />);
    expect(await screen.findByTestId('alert-details')).toHaveTextContent(
      /Fault new/,
    );
  },
);

test('deleting all local data ends the checks and clears the notifications', async () => {
  await receiveAlert();
  await launchApp();
  await press('Settings');
  await press('Delete all local data');
  await press('Delete everything');
  await screen.findByTestId('onboarding');
  expect(BackgroundFetch.stop).toHaveBeenCalled();
  expect(inTray()).toEqual([]);
});
