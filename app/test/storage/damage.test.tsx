import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, within} from '@testing-library/react-native';
import {z} from 'zod';
import {readCache, writeCache} from '../../services/storage/cache';
import {database} from '../../services/storage/database';
import {passHours} from '../support/clock';
import {serve} from '../support/fakeServer';
import {crimePart} from '../support/fixtures';
import {launchApp, openSavedReport, press} from '../support/launchApp';

const entries = () => database.get('cache_entries').query();

test('a damaged cache entry or setting is dropped, and saved places stay', async () => {
  serve({'/report/crime': crimePart({count: 42})});
  await openSavedReport();
  await screen.findByTestId('section-crime-ok');
  await database.write(async () => {
    for (const entry of await entries().fetch()) {
      await entry.update(() => (entry.payload = '{"items": ['));
    }
  });
  await AsyncStorage.setItem('activePlace', '{"lat": "north"');

  serve({'/report/crime': crimePart({count: 43})});
  await launchApp();
  await press(/My block/);
  expect(
    within(await screen.findByTestId('section-crime-ok')).getByText('43'),
  ).toBeVisible();
});

test('a full cache drops its oldest entry', async () => {
  await writeCache('oldest', 0, 60);
  passHours(1);
  for (let key = 1; key <= 1200; key++) {
    await writeCache(String(key), key, 60);
  }
  expect(await entries().fetchCount()).toBe(1200);
  expect(await readCache('oldest', z.number())).toBeUndefined();
});
