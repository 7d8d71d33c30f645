import {disk} from '@dr.pogodin/react-native-fs';
import {NavigationContainer} from '@react-navigation/native';
import {render, screen, waitFor} from '@testing-library/react-native';
import {Animated} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {ExportActions} from '../../components/export/ExportActions';
import {Providers} from '../../providers/Providers';
import {queryClient} from '../../services/api/queryClient';
import {writePreference} from '../../services/storage/preferences';
import {ADDRESS} from '../support/fixtures';
import {press} from '../support/launchApp';
import {becomePro} from '../support/pro';

// Paper's checkboxes would go on animating between a test's steps.
jest
  .spyOn(Animated, 'timing')
  .mockReturnValue({start() {}, stop() {}, reset() {}});

beforeEach(() => {
  Share.open.mockClear();
  generatePDF.mockClear();
});

/** Launches the report's two buttons alone, for a Pro user. A second call is a relaunch. */
export async function showActions() {
  if (!screen.isDetached) {
    screen.unmount();
  }
  queryClient.clear();
  await becomePro();
  render(
    <Providers>
      <NavigationContainer>
        <ExportActions address={ADDRESS} />
      </NavigationContainer>
    </Providers>,
  );
}

export async function openExportSheet(...sections) {
  await writePreference('exportChoices', {sections});
  await showActions();
  await press('Export');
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
