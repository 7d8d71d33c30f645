import {act, screen, waitFor} from '@testing-library/react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {unitsChosen} from '../../redux/settings';
import {store} from '../../redux/store';
import {savePlace} from '../../services/storage/places';
import {passHours} from '../support/clock';
import {refusal, serve} from '../support/fakeServer';
import {ADDRESS, crimePart, crimes, source} from '../support/fixtures';
import {press} from '../support/launchApp';
import {
  exportText,
  heldBack,
  openExportSheet,
  shared,
  showActions,
} from './steps';

const pageOf1200 = ({offset = 0}) =>
  crimePart({count: 1200}, {items: crimes(1200).slice(offset, offset + 500)});

const PARTIAL = {sources: [source('Up'), source('Down', {status: 'error'})]};

test('the choices last through a relaunch', async () => {
  await openExportSheet();
  await press(/^Schools/, 'checkbox');
  await press('Plain text', 'radio');
  await press('Every record', 'radio');
  await showActions();
  await press('Export');
  await screen.findByLabelText(/^Schools, (?!Loading)/);
  expect(screen.getByRole('radio', {name: 'Plain text'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Every record'})).toBeChecked();
  expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
    /^Schools/,
  );
});

test('nothing can be exported until a section is chosen', async () => {
  await openExportSheet();
  expect(screen.getByRole('button', {name: 'Export PDF'})).toBeDisabled();
  await press('All sections');
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(10);
  expect(screen.getByRole('button', {name: 'Export PDF'})).toBeEnabled();
});

test('the place’s name and the chosen units are used', async () => {
  serve({'/report/crime': crimePart({count: 42})});
  store.dispatch(unitsChosen('metric'));
  await savePlace(ADDRESS, 'My block');
  await openExportSheet('crime');
  const text = await exportText();
  expect(text).toContain('Saved as “My block”');
  expect(text).toContain('42 crimes reported within 150 m');
  expect(text).not.toMatch(/Sample data|Older data|Partial/);
});

test('failed and partial sections say so, in the sheet and in the file', async () => {
  serve({
    '/report/crime': crimePart({count: 42}, PARTIAL),
    '/report/rodents': refusal(504, 'source-timeout', 'The city was slow.'),
  });
  await openExportSheet('crime', 'rodents');
  await screen.findByLabelText('Crime, 42 records · partial');
  await screen.findByLabelText('Rodent inspections, Could not be checked');
  const text = await exportText();
  expect(text).toMatch(/- Crime: At least 42 crimes .*?\(missing: Down\)/);
  expect(text).toContain('- Rodent inspections: Could not be checked');
  expect(text).toContain('The city was slow.');
});

test('a section that is still loading is waited for', async () => {
  const {route, release} = heldBack(crimePart({count: 42}));
  const requests = serve({'/report/crime': route});
  await openExportSheet('crime');
  await press('Export PDF');
  await screen.findByText('Loading sections: 0 of 1');
  expect(generatePDF).not.toHaveBeenCalled();
  release();
  expect((await shared()).content).toContain('42 crimes reported');
  expect(requests.filter(({path}) => path === '/report/crime')).toHaveLength(1);
});

test('after Cancel, no share sheet opens', async () => {
  const {route, release} = heldBack(crimePart({count: 42}));
  serve({'/report/crime': route});
  await openExportSheet('crime');
  await press('Export PDF');
  await press('Cancel');
  release();
  await waitFor(() => expect(generatePDF).toHaveBeenCalled());
  await act(() => new Promise(resolve => setTimeout(resolve, 100)));
  expect(Share.open).not.toHaveBeenCalled();
});

test('"Every record" pages in the whole list', async () => {
  serve({'/report/crime': pageOf1200});
  await openExportSheet('crime');
  await press('Every record', 'radio');
  const [, list] = (await exportText()).split('Every record (1,200)');
  expect(list.match(/- Petty theft|- Burglary/g)).toHaveLength(1200);
});

test('offline, it exports what the device has, and says how old and how cut', async () => {
  serve({'/report/crime': pageOf1200});
  await openExportSheet();
  await screen.findByLabelText('Crime, 1,200 records');
  serve({});
  passHours(30);
  await openExportSheet('crime', 'schools');
  await press('Every record', 'radio');
  const text = await exportText();
  expect(text).toMatch(
    /- Crime: 1,200 crimes [^-]* Older data, from Jan 6, 2027, 9:30 am/,
  );
  expect(text).toContain(
    'The 500 newest of 1,200. The rest could not be loaded.',
  );
  expect(text).toContain(
    'Could not be checked Our server could not be reached',
  );
});

test('Share sends the block summary in one tap, and no failure reads as zero', async () => {
  serve({'/report/crime': crimePart({count: 0}, {...PARTIAL, sample: true})});
  await showActions();
  await press('Share');
  const {message, url} = await shared();
  expect(url).toBeUndefined();
  expect(message).toMatch(/^Sample data.*\n407 Marlow Street, Brooklyn/);
  expect(message).toContain('• Crime: Could not be checked (missing: Down)');
  expect(message.match(/•/g)).toHaveLength(5);
});
