import {act, fireEvent, screen} from '@testing-library/react-native';
import {launchApp} from '../support/launchApp';
import {ADDRESS, FETCHED_AT, source} from '../support/fixtures';

export const requests = (count, fields = {}) =>
  Array.from({length: count}, (_, index) => ({
    id: `311-${index}`,
    datasetId: 'erm2-nwe9',
    kind: 'complaints311',
    title: `Complaint ${index}`,
    topic: 'other',
    lat: ADDRESS.lat + index / 10_000,
    lon: ADDRESS.lon,
    ...fields,
  }));

/** A route that answers with these records for whichever box is asked. */
export const layer =
  (items, fields = {}) =>
  box => ({
    items,
    box,
    cut: false,
    scopes: [{published: true, period: {from: '2026-12-30', to: '2027-01-05'}}],
    fetchedAt: FETCHED_AT,
    sources: [source('Main source')],
    sample: false,
    ...fields,
  });

export async function openMapTab() {
  await launchApp();
  fireEvent.press(screen.getByText('Map'));
}

export async function openMap() {
  await openMapTab();
  await screen.findByTestId('map-loaded');
}

export const moveTo = (latitude, longitude) =>
  act(() =>
    screen.getByTestId('map').props.onRegionChangeComplete({
      latitude,
      longitude,
      latitudeDelta: 0.01,
      longitudeDelta: 0.01,
    }),
  );

export function tapPin() {
  const {identifier: id, coordinate} = screen.getByTestId('pin').props;
  fireEvent(screen.getByTestId('map'), 'markerPress', {
    nativeEvent: {id, coordinate},
  });
}
