import {disk} from '@dr.pogodin/react-native-fs';
import {waitFor} from '@testing-library/react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {openSavedReport, press} from '../support/launchApp';
import {becomePro} from '../support/pro';

beforeEach(() => {
  Share.open.mockClear();
  generatePDF.mockClear();
});

/** As a Pro user, with only these sections chosen. */
export async function openExportSheet(...titles) {
  await becomePro();
  await openSavedReport();
  await press('Export');
  await press('None of the sections');
  for (const title of titles) {
    await press(new RegExp(`^${title},`), 'checkbox');
  }
}

/** What the share sheet was opened with, and the content of its file. */
export async function shared() {
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  const [options] = Share.open.mock.calls[0];
  const file = disk.entries.get(options.url?.replace('file://', ''));
  return {...options, content: file?.content};
}

/** The text file, unwrapped. */
export async function exportText() {
  await press('Plain text', 'radio');
  await press('Export text');
  return (await shared()).content.replace(/\s+/g, ' ');
}

/** A route that answers only when told to. */
export function heldBack(value) {
  let release;
  const answer = new Promise(resolve => {
    release = () => resolve(value);
  });
  return {route: () => answer, release};
}
