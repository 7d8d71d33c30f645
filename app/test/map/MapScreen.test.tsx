import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {database} from '../../services/storage/database';
import {CacheEntryModel} from '../../services/storage/models/CacheEntryModel';
import {refusal, serve} from '../support/fakeServer';
import {ADDRESS} from '../support/fixtures';
import {press} from '../support/launchApp';
import {becomePro, lapsePro} from '../support/pro';
import {layer, moveTo, openMap, openMapTab, requests, tapPin} from './steps';

let mockHasKey;
jest.mock('../../config/mapAvailable', () => ({
  get MAP_AVAILABLE() {
    return mockHasKey;
  },
}));

beforeEach(() => {
  mockHasKey = true;
});

const routes = items => ({
  '/layers/incidents': layer([]),
  '/layers/complaints311': layer(items),
});

test('without a key the tab says so, and draws no map', async () => {
  mockHasKey = false;
  await openMapTab();
  expect(await screen.findByText(/without a Google Maps key/)).toBeTruthy();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('a layer fails alone, and Retry asks for that one again', async () => {
  serve({
    ...routes(requests(2)),
    '/layers/incidents': refusal(502, 'source-failed', 'No answer.'),
  });
  await openMap();
  expect(screen.getByLabelText('311: Complaint 0, and 1 more')).toBeTruthy();
  expect(screen.getByText('7 days through Jan 5, 2027')).toBeTruthy();
  expect(screen.getByText('Could not be checked: Incidents')).toBeTruthy();
  const asked = serve(routes([]));
  await press('Retry');
  await screen.findByText('Incidents · None found here');
  expect(asked.map(({path}) => path)).toEqual(['/layers/incidents']);
});

test('a lapse leaves the first three layers on, through a relaunch', async () => {
  await becomePro();
  await openMap();
  await press(/^Layers/);
  await press(/^Schools/, 'checkbox');
  await press(/^Construction/, 'checkbox');
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(4);
  await lapsePro();
  expect(
    screen.getByRole('checkbox', {name: /^Construction/}),
  ).not.toBeChecked();
  const asked = serve({});
  await openMap();
  expect(
    asked
      .filter(({path}) => path.startsWith('/layers'))
      .map(({path, params}) => [path, params.window]),
  ).toEqual([
    ['/layers/incidents', '7d'],
    ['/layers/complaints311', '7d'],
    ['/layers/schools', undefined],
  ]);
});

test('offline, the last box is shown with its time, and no other is called empty', async () => {
  serve(routes(requests(1)));
  await openMap();
  serve(routes(requests(3)));
  await moveTo(ADDRESS.lat, ADDRESS.lon);
  await screen.findByText('311 · 3 here');
  act(() => onlineManager.setOnline(false));
  await openMap();
  expect(screen.getByLabelText('311: Complaint 0, and 2 more')).toBeTruthy();
  expect(
    screen.getByText(/Offline — showing data from Jan 6, 2027, 9:30 am/),
  ).toBeTruthy();
  expect(screen.getByText('Incidents · Not available offline')).toBeTruthy();
  const kept = await database.get(CacheEntryModel.table).query().fetch();
  expect(kept.filter(({key}) => key.includes('/layers/'))).toHaveLength(2);
});

test('pins stay while the next box loads, and go if it fails', async () => {
  serve(routes(requests(2)));
  await openMap();
  let fail;
  const failing = new Promise(resolve => (fail = resolve));
  serve({
    ...routes([]),
    '/layers/complaints311': () =>
      failing.then(refusal(504, 'source-timeout', 'Slow.')),
  });
  await moveTo(ADDRESS.lat, ADDRESS.lon);
  await screen.findByText('311 · Loading…');
  expect(screen.getByLabelText('311: Complaint 0, and 1 more')).toBeTruthy();
  fail();
  await screen.findByText('311 · Could not be checked');
  expect(screen.queryByTestId('pin')).toBeNull();
});

test('outside the city nothing is asked', async () => {
  await openMap();
  const asked = serve({});
  await moveTo(42.36, -71.06);
  await screen.findByText('The map covers New York City only');
  expect(asked).toEqual([]);
});

test('every record of a stack can be opened, and leads to a report', async () => {
  const stack = routes(requests(35, {lat: ADDRESS.lat}));
  serve({
    ...stack,
    '/geocode/reverse': refusal(
      404,
      'no-address-nearby',
      'No address is near.',
    ),
  });
  await openMap();
  tapPin();
  await screen.findByText('35 records here');
  await press('Show more');
  await press(/^Complaint 34/);
  await press('Open address report');
  await screen.findByText('No address is near.');
  serve({...stack, '/geocode/reverse': ADDRESS});
  await press('Open address report');
  await screen.findByTestId('report-failed');
  expect(screen.getByTestId('report')).toHaveTextContent(/407 Marlow Street/);
});
