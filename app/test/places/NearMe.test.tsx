import {OUTSIDE_CITY_MESSAGE} from '@city/contract';
import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {requestLocationPermission} from '../../services/location/permission';
import {refusal, serve} from '../support/fakeServer';
import {ADDRESS} from '../support/fixtures';
import {launchApp, press} from '../support/launchApp';

const {getCurrentPosition, requestAuthorization} = Geolocation;

const locateWithin = accuracy =>
  getCurrentPosition.mockImplementation(found =>
    found({coords: {latitude: 40.6747, longitude: -73.9499, accuracy}}),
  );

beforeEach(() => {
  requestAuthorization.mockResolvedValue('granted');
  locateWithin(10);
});

test('"Near me" opens the report of the nearest address', async () => {
  const requests = serve({'/geocode/reverse': ADDRESS});
  await launchApp();
  await press('Near me');
  await screen.findByText('407 Marlow Street');
  expect(requests).toContainEqual({
    path: '/geocode/reverse',
    params: {lat: 40.6747, lon: -73.9499},
  });
});

test.each([
  [
    'outside the city',
    () =>
      serve({
        '/geocode/reverse': refusal(422, 'outside-city', OUTSIDE_CITY_MESSAGE),
      }),
    /outside the city\. Only New York City/,
  ],
  [
    'with no position',
    () => getCurrentPosition.mockImplementation((_, fail) => fail({code: 2})),
    /Check that location is turned on/,
  ],
  [
    'with a rough position',
    () => locateWithin(2000),
    /Turn on precise location/,
  ],
  ['with no server', () => serve({}), /Our server could not be reached/],
])('%s, it says why and stays', async (_, arrange, message) => {
  arrange();
  await launchApp();
  await press('Near me');
  await screen.findByText(message);
  expect(screen.getByRole('button', {name: 'Near me'})).toBeEnabled();
});

test('a refusal hides it until permission is granted in the system settings', async () => {
  requestAuthorization.mockResolvedValue('denied');
  await launchApp();
  await press('Near me');
  await screen.findByText(/allow location/);
  await launchApp();
  expect(screen.queryByText('Near me')).toBeNull();

  act(() => focusManager.setFocused(false));
  requestAuthorization.mockResolvedValue('granted');
  act(() => focusManager.setFocused(true));
  expect(await screen.findByText('Near me')).toBeVisible();
});

test.each([
  ['granted', 'granted', true],
  ['denied', 'granted', true],
  ['denied', 'denied', false],
  ['never_ask_again', 'never_ask_again', false],
])(
  'on Android, precise %s and approximate %s: %s',
  async (fine, coarse, allowed) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async ([first, second]) => ({
        [first]: fine,
        [second]: coarse,
      }));
    expect(await requestLocationPermission()).toBe(allowed);
    platform.restore();
  },
);
