import {SECTION_KINDS} from '@city/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {parseStoredReport} from '../../components/history/storedReport';
import {database} from '../../services/storage/database';
import {savePlace} from '../../services/storage/places';
import {keepSnapshot, snapshotsOf} from '../../services/storage/snapshots';
import {passHours} from '../support/clock';
import {refusal, serve} from '../support/fakeServer';
import {ADDRESS, crimePart} from '../support/fixtures';
import {openSavedReport, press} from '../support/launchApp';
import {becomePro} from '../support/pro';
import firstRelease from './first-release.json';

const kept = () => database.get('snapshots').query().fetchCount();

/** Every section but Crime fails. */
async function openWithCrimes(count) {
  const failing = refusal(502, 'source-failed', 'The city is not answering.');
  serve({
    ...Object.fromEntries(
      SECTION_KINDS.map(kind => [`/report/${kind}`, failing]),
    ),
    '/report/crime': crimePart({count}),
  });
  await openSavedReport();
  await screen.findByTestId('report-partial');
}

async function savedPlace() {
  await savePlace(ADDRESS, 'Home');
  const [id] = await database.get('places').query().fetchIds();
  return {
    keep: (payload, incomplete = 0) => keepSnapshot(id, {payload, incomplete}),
    payloads: async () =>
      (await snapshotsOf(id).fetch()).map(({payload}) => payload),
  };
}

test('a past report shows its own figures, and which sections had failed', async () => {
  await becomePro();
  await openWithCrimes(42);
  await waitFor(async () => expect(await kept()).toBe(1));
  passHours(25);
  await openWithCrimes(57);
  await waitFor(async () => expect(await kept()).toBe(2));
  await press('Report history');
  expect(await screen.findAllByText(/9 sections incomplete/)).toHaveLength(2);
  await press(new RegExp(`day, \\w+ ${new Date().getDate()},`));
  expect(await screen.findByTestId('section-crime-ok')).toHaveTextContent(
    /Crime42/,
  );
  expect(screen.getByTestId('section-violations-error')).toHaveTextContent(
    /Could not be checked on this day/,
  );
});

test('a report that is shown offline is not kept as today’s', async () => {
  await openWithCrimes(42);
  await press('Back');
  await becomePro();
  passHours(25);
  serve({});
  await openSavedReport();
  await screen.findByTestId('report-partial');
  await press('Report history');
  expect(await screen.findByText('No past reports yet')).toBeVisible();
});

test('without Pro nothing is kept, and the link opens the Paywall', async () => {
  await openWithCrimes(42);
  await press('Report history');
  expect(await screen.findByText('See past reports with Pro')).toBeVisible();
  expect(await kept()).toBe(0);
});

test('a day keeps its latest report, unless more of that one failed', async () => {
  const {keep, payloads} = await savedPlace();
  await keep('partial', 2);
  await keep('whole');
  await keep('partial again', 1);
  expect(await payloads()).toEqual(['whole']);
});

test('a place keeps its newest 60 reports', async () => {
  const {keep, payloads} = await savedPlace();
  for (let day = 1; day <= 62; day++) {
    passHours(25);
    await keep(`day ${day}`);
  }
  const all = await payloads();
  expect([all.length, all[0], all[59]]).toEqual([60, 'day 62', 'day 3']);
});

test('a report as the first release stored it is read whole', () => {
  expect(parseStoredReport(JSON.stringify(firstRelease))).toMatchObject(
    firstRelease,
  );
});

test('a block or section that cannot be read says so, and the rest opens', () => {
  const view = {...firstRelease.crime.view, blocks: [{type: 'hologram'}]};
  expect(
    parseStoredReport(JSON.stringify({crime: {view}, parking: {view: 7}})),
  ).toMatchObject({
    crime: {
      view: {
        figure: '42',
        blocks: [{text: 'This part can no longer be shown.'}],
      },
    },
    parking: {failure: 'This section can no longer be shown.'},
  });
});
