import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {queryClient} from '../../services/api/queryClient';
import {partQuery} from '../../services/api/report';
import {passHours} from '../support/clock';
import {refusal, serve} from '../support/fakeServer';
import {ADDRESS, crimePart, crimes, source} from '../support/fixtures';
import {launchApp, openSavedReport, press} from '../support/launchApp';

const crimeRequests = requests =>
  requests.filter(({path}) => path === '/report/crime');

async function viewOnce(part) {
  serve({'/report/crime': part});
  await openSavedReport();
  await screen.findByTestId('section-crime-ok');
}

test('a failed section offers Retry, which loads it', async () => {
  serve({
    '/report/crime': refusal(
      504,
      'source-timeout',
      'The city took too long to answer.',
    ),
  });
  await openSavedReport();
  const card = within(await screen.findByTestId('section-crime-error'));
  serve({'/report/crime': crimePart({count: 42})});
  fireEvent.press(card.getByText('Retry'));
  expect(
    within(await screen.findByTestId('section-crime-ok')).getByText('42'),
  ).toBeVisible();
});

test('after a relaunch, a fresh section comes from the device', async () => {
  await viewOnce(crimePart({count: 42}));
  const requests = serve({});
  await openSavedReport();
  await screen.findByTestId('section-crime-ok');
  expect(crimeRequests(requests)).toEqual([]);
});

test('a saved report is made ready from the device, with no request', async () => {
  await viewOnce(crimePart({count: 42}));
  const requests = serve({});
  await launchApp();
  const {queryKey} = partQuery('crime', ADDRESS);
  await waitFor(() =>
    expect(queryClient.getQueryData(queryKey).value.summary.count).toBe(42),
  );
  expect(requests.filter(({path}) => path.startsWith('/report'))).toEqual([]);
});

test('a partial section is asked for again', async () => {
  await viewOnce(
    crimePart(
      {count: 42},
      {sources: [source('Up'), source('Down', {status: 'error'})]},
    ),
  );
  await viewOnce(crimePart({count: 50}));
  expect(screen.getByText('50')).toBeVisible();
});

test('a section that lacked an extra is soon asked for again', async () => {
  await viewOnce(crimePart({count: 42}, {provisional: true}));
  passHours(0.1);
  await viewOnce(crimePart({count: 50}));
  expect(screen.getByText('50')).toBeVisible();
});

test('with the server unreachable, an expired section shows under the offline banner', async () => {
  await viewOnce(crimePart({count: 42}));
  passHours(7);
  const requests = serve({});
  await openSavedReport();
  expect(
    await screen.findByText('Offline — showing data from Jan 6, 2027, 9:30 am'),
  ).toBeVisible();
  expect(
    within(screen.getByTestId('section-rodents-offline')).getByText(
      'Our server could not be reached',
    ),
  ).toBeVisible();
  expect(crimeRequests(requests)).not.toEqual([]);
});

test('a filter counts the records past the first page', async () => {
  const all = crimes(1155);
  serve({
    '/report/crime': ({offset = 0}) =>
      crimePart({count: 1155}, {items: all.slice(offset, offset + 500)}),
  });
  await openSavedReport();
  await press('See all 1,155: Crime');
  expect(await screen.findByText(/The 500 newest of 1,155/)).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Filter records'), ' BURGLARY ');
  expect(await screen.findByText(/11 of 1,155 records/)).toBeVisible();
});

test('sample data is labelled even if only a report says so', async () => {
  await viewOnce(crimePart({count: 1}, {sample: true}));
  expect(await screen.findByText(/^Sample data/)).toBeVisible();
});
