import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {WebView} from 'react-native-webview';
import {writePreference} from '../../services/storage/preferences';
import {refusal, serve} from '../support/fakeServer';
import {ADDRESS, FETCHED_AT, source} from '../support/fixtures';
import {launchApp, press} from '../support/launchApp';

const reply = (items, fields = {}) => ({
  items,
  fetchedAt: FETCHED_AT,
  sources: [source('City Record')],
  sample: false,
  unpublished: false,
  ...fields,
});

const story = title => ({
  id: title,
  title,
  publishedAt: '2027-01-05T00:00:00-05:00',
  sourceName: 'City Council',
  url: 'https://council.nyc.gov/press/story',
});

const HEARING = {
  id: 'notice-1',
  type: 'hearing',
  title: 'Budget hearing',
  date: '2027-01-12T18:30:00-05:00',
  sourceUrl: 'https://a856-cityrecord.nyc.gov/RequestDetail/1',
};

async function openTab(name, routes) {
  serve(routes);
  await launchApp();
  await press(new RegExp(`^${name}, tab`));
}

const openedPage = () => screen.UNSAFE_getByType('WebView').props.source.uri;
const pull = () =>
  act(() =>
    screen.getByTestId('feed-news').props.refreshControl.props.onRefresh(),
  );

test('a story and a hearing open in the in-app browser', async () => {
  await openTab('Government', {
    '/news': reply([story('Bus lanes')]),
    '/government/hearings': reply([HEARING]),
  });
  await screen.findByText('Tuesday, 6:30 pm');
  await press(/Budget hearing/, 'link');
  expect(openedPage()).toBe(HEARING.sourceUrl);
  await press('Back');
  await press(/^News, tab/);
  await screen.findByText('City Council · Jan 5, 2027');
  await press(/Bus lanes/, 'link');
  expect(openedPage()).toBe('https://council.nyc.gov/press/story');
});

test('Android’s Back button retraces a page’s links before it leaves the page', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const backIsTaken = () => listen.mock.lastCall[1]();
  await openTab('News', {'/news': reply([story('Bus lanes')])});
  await press(/Bus lanes/, 'link');
  const page = screen.UNSAFE_getByType(WebView);
  expect(backIsTaken()).toBe(false);
  fireEvent(page, 'navigationStateChange', {canGoBack: true});
  expect(backIsTaken()).toBe(true);
  expect(page.instance.goBack).toHaveBeenCalledTimes(1);
});

test('pulling brings new stories, and a failed pull keeps them', async () => {
  await openTab('News', {'/news': reply([])});
  await screen.findByText('No news to show');
  serve({'/news': reply([story('Bus lanes')])});
  await pull();
  await screen.findByText('Bus lanes');
  serve({'/news': refusal(502, 'source-failed', 'No feed answered.')});
  await pull();
  await screen.findByText(/^Could not be refreshed/);
  expect(screen.getByText('Bus lanes')).toBeVisible();
});

test.each([
  ['No upcoming hearings are announced', [], {}],
  ['Not published yet', [], {unpublished: true}],
  ['No hearing notice names your district.', [HEARING], {}],
  [
    'Could not be checked: Maps.',
    [HEARING],
    {sources: [source('Maps', {status: 'error'})]},
  ],
])('only "%s" explains its kind of nothing', async (text, items, fields) => {
  await writePreference('activePlace', ADDRESS);
  await openTab('Government', {
    '/government/hearings': reply(items, {district: 'District 8', ...fields}),
  });
  expect(
    await screen.findByText(
      /^(No upcoming|No hearing|Not published|Could not be)/,
    ),
  ).toHaveTextContent(text);
});
