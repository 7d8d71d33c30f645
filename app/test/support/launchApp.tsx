import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {settingsSchema} from '../../redux/settings';
import {queryClient} from '../../services/api/queryClient';
import {savePlace} from '../../services/storage/places';
import {
  readPreference,
  writePreference,
} from '../../services/storage/preferences';
import {ADDRESS} from './fixtures';

/** Starts the app at Home. A second call is a relaunch: only what was stored is left. */
export async function launchApp() {
  if (!screen.isDetached) {
    screen.unmount();
  }
  queryClient.clear();
  const settings = await readPreference('settings', settingsSchema);
  await writePreference('settings', {...settings, onboarded: true});
  render(<App />);
  await screen.findByText('Saved places');
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));

export async function openSavedReport() {
  await savePlace(ADDRESS, 'My block');
  await launchApp();
  await press(/My block/);
}
