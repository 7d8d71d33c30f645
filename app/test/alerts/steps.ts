import {phone, reset} from '@notifee/react-native';
import {act} from '@testing-library/react-native';
import {checkAlerts} from '../../notifications/checkAlerts';
import {database} from '../../services/storage/database';
import {savePlace} from '../../services/storage/places';
import {addWatchArea} from '../../services/storage/watchAreas';
import {passHours} from '../support/clock';
import {serve} from '../support/fakeServer';
import {ADDRESS} from '../support/fixtures';
import {becomePro} from '../support/pro';
import {feed} from './feeds';

export const rowsOf = table => database.get(table).query().fetch();

export const inTray = () => [...phone.tray.values()].map(({body}) => body);

export const serveFeeds = (...feeds) =>
  serve({'/alerts': {feeds, sample: false}});

export async function checkAfter(hours) {
  passHours(hours);
  await act(checkAlerts);
}

/** A Pro user's area around "Home", with its baseline set. */
export async function watchHome() {
  await becomePro();
  await savePlace(ADDRESS, 'Home');
  const [place] = await rowsOf('places');
  await addWatchArea(place.id, {radiusM: 150, categories: ['violations']});
  serveFeeds(feed(['old']));
  await checkAlerts();
  return (await rowsOf('watch_areas'))[0];
}

beforeEach(() => {
  reset();
  jest.clearAllMocks();
});

// Waits for any check that the open app has started.
afterEach(() => act(checkAlerts));
