import {disk} from '@dr.pogodin/react-native-fs';
import {screen} from '@testing-library/react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {CONVERTER_TIMEOUT_MS} from '../../services/files/convertToPdf';
import {serve} from '../support/fakeServer';
import {crimePart} from '../support/fixtures';
import {press} from '../support/launchApp';
import {openExportSheet, shared} from './steps';

beforeEach(async () => {
  serve({'/report/crime': crimePart({count: 42})});
  await openExportSheet('crime');
});

test('a converter that hangs times out, and text is offered', async () => {
  const wait = setTimeout;
  global.setTimeout = (task, ms, ...rest) =>
    wait(task, ms === CONVERTER_TIMEOUT_MS ? 10 : ms, ...rest);
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  await press('Export PDF');
  await screen.findByText('The PDF took too long to make.');
  global.setTimeout = wait;
  await press('Export as text instead');
  expect(await shared()).toMatchObject({
    type: 'text/plain',
    content: expect.stringContaining('42 crimes reported'),
  });
});

test.each([
  ['PDF', 'Export PDF'],
  ['Plain text', 'Export text'],
])('a full disk is named, for %s', async (format, button) => {
  disk.full = true;
  await press(format, 'radio');
  await press(button);
  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.queryByText('Export as text instead')).toBeNull();
  expect(Share.open).not.toHaveBeenCalled();
  disk.full = false;
  await press(button);
  expect((await shared()).content).toContain('42 crimes reported');
});

test('a share sheet that fails to open is reported', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));
  await press('Export PDF');
  expect(await screen.findByText(/could not be opened/)).toBeVisible();
});
