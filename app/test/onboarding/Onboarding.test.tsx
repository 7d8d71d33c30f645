import {fireEvent, render, screen} from '@testing-library/react-native';
import Geolocation from 'react-native-geolocation-service';
import {App} from '../../../App';
import {COLUMN_WIDTH} from '../../styles/tokens';
import {press} from '../support/launchApp';

beforeEach(() => Geolocation.requestAuthorization.mockReset());

async function reachLocationPrompt() {
  render(<App />);
  fireEvent.scroll(await screen.findByTestId('onboarding'), {
    nativeEvent: {contentOffset: {x: 2 * COLUMN_WIDTH}},
  });
  await press('Get started');
}

test('Skip leads to Home for good, and asks for no permission', async () => {
  render(<App />);
  await press('Skip');
  await screen.findByText('Saved places');
  screen.unmount();
  render(<App />);
  await screen.findByText('Saved places');
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test('"Not now" leaves the question for "Near me"', async () => {
  await reachLocationPrompt();
  await press('Not now');
  await screen.findByText('Near me');
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

test.each([
  ['granted', 1],
  ['denied', 0],
])('with location %s, Home has %i "Near me"', async (answer, buttons) => {
  Geolocation.requestAuthorization.mockResolvedValue(answer);
  await reachLocationPrompt();
  await press('Use my location');
  await screen.findByText('Saved places');
  expect(screen.queryAllByText('Near me')).toHaveLength(buttons);
});
