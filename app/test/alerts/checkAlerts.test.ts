import notifee from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import '../../../index';
import {stateReplaced, store} from '../../redux/store';
import {database} from '../../services/storage/database';
import {deletePlace} from '../../services/storage/places';
import {
  editWatchArea,
  switchWatchArea,
} from '../../services/storage/watchAreas';
import {passHours} from '../support/clock';
import {refusal, serve} from '../support/fakeServer';
import {becomePro, lapsePro} from '../support/pro';
import {feed, numbered} from './feeds';
import {checkAfter, inTray, rowsOf, serveFeeds, watchHome} from './steps';

const [headlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

const NEW = ['Fault new · 409 Marlow Street'];

const failNextWrite = () =>
  jest
    .spyOn(database.adapter, 'batch')
    .mockRejectedValueOnce(new Error('Disk full'));

/** The answer arrives only after `meanwhile`. */
const answerAfter = meanwhile =>
  serve({
    '/alerts': () =>
      meanwhile().then(() => ({feeds: [feed(['new'])], sample: false})),
  });

test('the headless task checks with no screens and an empty store', async () => {
  await watchHome();
  store.dispatch(stateReplaced({}));
  serveFeeds(feed(['old', 'new']));
  passHours(1);
  await headlessTask({taskId: 'wake', timeout: false});
  expect(inTray()).toEqual(NEW);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('wake');
});

test('a check in the background ends without timers, which Android holds there', async () => {
  await watchHome();
  AppState.currentState = 'background';
  const timers = jest.spyOn(global, 'setTimeout').mockReturnValue(0);
  serve({});
  await checkAfter(1);
  serveFeeds(feed(['old', 'new']));
  await checkAfter(1);
  timers.mockRestore();
  AppState.currentState = 'active';
  expect(inTray()).toEqual(NEW);
});

test('the server is asked once an hour, from where each feed left off', async () => {
  await watchHome();
  const requests = serveFeeds(feed(['old', 'new']));
  await checkAfter(0.9);
  expect(requests).toEqual([]);
  await checkAfter(0.1);
  await checkAfter(0);
  expect(requests.map(({params}) => params)).toEqual([
    {
      lat: 40.6746,
      lon: -73.9498,
      radiusM: 150,
      categories: 'violations',
      from: 'housingViolations:2026-12-15',
    },
  ]);
});

test('a failed check says so, keeps the time of the last good one and loses nothing', async () => {
  const area = await watchHome();
  const {lastCheckedAt} = area;
  serve({'/alerts': refusal(429, 'too-many-requests', 'Too many requests.')});
  await checkAfter(1);
  expect(area.problem).toBe('Could not be checked. Too many requests.');
  serveFeeds(feed([], {status: 'failed'}));
  await checkAfter(1);
  expect(area.problem).toBe('Could not be checked: Housing code violations.');
  serve({});
  await checkAfter(1);
  expect(area.lastCheckedAt).toBe(lastCheckedAt);
  serveFeeds(feed(['old', 'new']));
  await checkAfter(0);
  expect([inTray(), area.problem]).toEqual([NEW, '']);
});

test.each([
  ['storing', failNextWrite],
  [
    'notifying',
    () =>
      notifee.displayNotification.mockRejectedValueOnce(new Error('Stopped')),
  ],
])(
  'a check that is interrupted while %s loses and repeats nothing',
  async (_, interrupt) => {
    await watchHome();
    serveFeeds(feed(['old', 'new']));
    interrupt();
    await checkAfter(1);
    expect(inTray()).toEqual([]);
    await checkAfter(1);
    await checkAfter(1);
    expect(inTray()).toEqual(NEW);
    expect(await rowsOf('alerts')).toHaveLength(1);
  },
);

test('a day brings at most ten notifications and one summary', async () => {
  await watchHome();
  passHours(24 - new Date().getHours());
  for (const count of [12, 30]) {
    serveFeeds(feed(numbered(count)));
    await checkAfter(1);
  }
  expect(notifee.displayNotification).toHaveBeenCalledTimes(11);
  expect((await rowsOf('alerts')).map(({title}) => title).sort()).toEqual([
    '20 more new records',
    ...numbered(10, 'Fault '),
  ]);
});

test('an area keeps its newest 200 alerts', async () => {
  await watchHome();
  for (const day of numbered(21)) {
    await becomePro();
    serveFeeds(feed(numbered(10, `${day}-`)));
    await checkAfter(25);
  }
  const kept = (await rowsOf('alerts')).map(({recordId}) => recordId);
  expect(kept).toHaveLength(200);
  expect(kept.filter(id => id.startsWith('0-'))).toEqual([]);
});

test('nothing is asked for an area that is off or after a lapse, and switching on starts afresh', async () => {
  const {id} = await watchHome();
  const requests = serveFeeds(feed(['old', 'new']));
  await switchWatchArea(id, false);
  await checkAfter(1);
  await switchWatchArea(id, true);
  await checkAfter(0);
  await lapsePro();
  await checkAfter(1);
  expect([requests.length, inTray()]).toEqual([1, []]);
});

test('an answer for the old radius sets no baseline for the new one', async () => {
  const area = await watchHome();
  answerAfter(() =>
    editWatchArea(area.id, {radiusM: 500, categories: ['violations']}),
  );
  await checkAfter(1);
  expect(area.baselines.housingViolations.radiusM).toBe(150);
});

test('an answer for a place that has been deleted leaves nothing', async () => {
  const {placeId} = await watchHome();
  answerAfter(() => deletePlace(placeId));
  await checkAfter(1);
  expect([await rowsOf('alerts'), inTray()]).toEqual([[], []]);
});

test('a place’s deletion that fails removes nothing, and can be tried again', async () => {
  const {placeId} = await watchHome();
  const counts = () =>
    Promise.all(
      ['places', 'watch_areas'].map(
        async table => (await rowsOf(table)).length,
      ),
    );
  const write = failNextWrite().mockClear();
  await expect(deletePlace(placeId)).rejects.toThrow('Disk full');
  expect(await counts()).toEqual([1, 1]);
  await deletePlace(placeId);
  expect(await counts()).toEqual([0, 0]);
  expect(write).toHaveBeenCalledTimes(2);
});

test('a notification labels sample data, and its text stays text on Android', async () => {
  await watchHome();
  serve({'/alerts': {feeds: [feed(['<b>'])], sample: true}});
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await checkAfter(1);
  platform.restore();
  expect(inTray()).toEqual([
    'Sample data · Fault &lt;b&gt; · 409 Marlow Street',
  ]);
});
