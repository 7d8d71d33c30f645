import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {store} from '../../redux/store';
import {queryClient} from '../../services/api/queryClient';
import {database} from '../../services/storage/database';
import {savePlace} from '../../services/storage/places';
import {serve} from '../support/fakeServer';
import {ADDRESS, crimePart} from '../support/fixtures';
import {launchApp, openSavedReport, press} from '../support/launchApp';
import {becomePro} from '../support/pro';

async function tablesWithRows() {
  const tables = Object.keys(database.schema.tables);
  const counts = await database.read(() =>
    Promise.all(tables.map(table => database.get(table).query().fetchCount())),
  );
  return tables.filter((_, index) => counts[index] > 0);
}

async function openSettingsAfterReport(crime = crimePart({count: 42})) {
  const requests = serve({'/report/crime': crime});
  await openSavedReport();
  await waitFor(() =>
    expect(requests.map(({path}) => path)).toContain('/report/crime'),
  );
  await press('Back');
  await press('Settings');
}

async function deleteEverything() {
  await press('Delete all local data');
  await press('Delete everything');
}

test('deleting all local data leaves nothing, and the app works afterwards', async () => {
  await becomePro();
  await openSettingsAfterReport();
  expect(await tablesWithRows()).toContain('cache_entries');
  await deleteEverything();
  await screen.findByTestId('onboarding');
  expect(await tablesWithRows()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(store.getState()).toMatchObject({
    activePlace: null,
    entitlement: {state: 'none'},
  });
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(
    ADDRESS.bin,
  );

  await press('Skip');
  await act(() => savePlace(ADDRESS, 'A new start'));
  expect(await screen.findByText('A new start')).toBeVisible();
});

test('an answer that arrives after the deletion is not stored', async () => {
  let answer;
  await openSettingsAfterReport(
    () => new Promise(resolve => (answer = resolve)),
  );
  await deleteEverything();
  await screen.findByTestId('onboarding');
  await act(async () => answer(crimePart({count: 42})));
  expect(await tablesWithRows()).toEqual([]);
});

test('a deletion that fails says so, and can be tried again', async () => {
  await openSettingsAfterReport();
  jest.spyOn(AsyncStorage, 'clear').mockRejectedValueOnce(new Error('locked'));
  await deleteEverything();
  await screen.findByText('That did not work. Please try again.');
  await press('Delete everything');
  expect(await screen.findByTestId('onboarding')).toBeVisible();
});

test('clearing the cache keeps places, and a report is asked for again', async () => {
  await openSettingsAfterReport();
  await press('Clear cache');
  await press('Clear');
  await screen.findByText('Cache cleared');
  expect(await tablesWithRows()).toEqual(['places']);
  serve({'/report/crime': crimePart({count: 57})});
  await press('Back');
  await press(/My block/);
  expect(await screen.findByText('57')).toBeVisible();
});

test('the chosen units last through a relaunch and reach the report', async () => {
  await openSettingsAfterReport();
  fireEvent(screen.getByLabelText('Distance units'), 'valueChange', 'metric');
  await openSavedReport();
  expect(await screen.findByTestId('section-crime-ok')).toHaveTextContent(
    /150\sm/,
  );
});

test('data sources that fail to load can be asked for again', async () => {
  await launchApp();
  await press('Settings');
  await press('About data sources');
  await screen.findByText('Our server could not be reached');
  serve({
    '/sources': [
      {
        id: 'abcd-1234',
        name: 'Rodent inspections',
        publisher: 'Health Department',
        use: 'Signs of rats',
        cadence: 'Daily',
        url: 'https://data.cityofnewyork.us/d/abcd-1234',
      },
    ],
  });
  await press('Retry');
  expect(await screen.findByText('Health Department · Daily')).toBeVisible();
});
