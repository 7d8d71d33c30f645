import {fireEvent, screen} from '@testing-library/react-native';
import {database} from '../../services/storage/database';
import {savePlace} from '../../services/storage/places';
import {serve} from '../support/fakeServer';
import {ADDRESS} from '../support/fixtures';
import {launchApp, press} from '../support/launchApp';
import {becomePro, lapsePro} from '../support/pro';

const savedCount = () => database.get('places').query().fetchCount();

const saveAtOnce = (count, isPro) =>
  Promise.allSettled(
    Array.from({length: count}, (_, index) =>
      savePlace(
        {
          label: `${index} Other Street`,
          lat: 40.7 + index / 1000,
          lon: -73.9,
          borough: 'QN',
        },
        `Place ${index}`,
        isPro,
      ),
    ),
  );

const type = async (field, text) =>
  fireEvent.changeText(await screen.findByLabelText(field), text);

async function tryToSaveAnother() {
  serve({'/geocode': [ADDRESS]});
  await launchApp();
  await press(/Search any/);
  await type('Address', '407 Marlow');
  await press(/407 Marlow Street/);
  await screen.findByTestId(/^report-(failed|partial)/);
  await press('Save this place');
}

test.each([
  [false, 5],
  [true, 50],
])('saves made at once stop at the limit (Pro: %s)', async (isPro, limit) => {
  await saveAtOnce(limit + 3, isPro);
  expect(await savedCount()).toBe(limit);
});

test('a sixth place opens the Paywall, and the trial returns to the report', async () => {
  await saveAtOnce(5, false);
  await tryToSaveAnother();
  await screen.findByText('Save more than 5 places with Pro');
  await press('Start 7-day free trial');
  await press('Save this place');
  await press('Save');
  await screen.findByLabelText('Remove from saved places');
  expect(await savedCount()).toBe(6);
});

test('at 50 places, Pro gets a message', async () => {
  await becomePro();
  await saveAtOnce(50, true);
  await tryToSaveAnother();
  await screen.findByText(
    'You can save up to 50 places. Delete one to make room.',
  );
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a lapse keeps every place, and they can still be renamed', async () => {
  await becomePro();
  await saveAtOnce(7, true);
  await launchApp();
  await lapsePro();
  await press('Edit');
  await press('Rename Place 6');
  await type('Name', 'x'.repeat(41));
  expect(
    screen.getByText('A name can have up to 40 characters.'),
  ).toBeVisible();
  await type('Name', ` ${'🏠'.repeat(40)} `);
  await press('Save');
  await screen.findByText('🏠'.repeat(40));
  expect(await savedCount()).toBe(7);
});

test('a place is deleted only after a confirmation', async () => {
  await saveAtOnce(1, false);
  await launchApp();
  await press('Edit');
  await press('Delete Place 0');
  await press('Cancel');
  expect(await savedCount()).toBe(1);
  await press('Delete Place 0');
  await press('Delete');
  await screen.findByText('Search an address to save your block');
  expect(await savedCount()).toBe(0);
});

test('a typed name survives a tap outside the sheet, and one tap on Save keeps it', async () => {
  await savePlace(ADDRESS, 'Maybe');
  await launchApp();
  await press('Edit');
  await press('Rename Maybe');
  await type('Name', 'Ours');
  fireEvent.press(screen.getByTestId('outside-sheet', {hidden: true}));
  // With the keyboard open, a scroll view at any height above the sheet takes the tap unless told not to.
  for (let view = screen.getByText('Save'); view; view = view.parent) {
    if (view.type === 'RCTScrollView') {
      expect(view.props.keyboardShouldPersistTaps).toBe('handled');
    }
  }
  await press('Save');
  expect(await screen.findByText('Ours')).toBeVisible();
});

test('a double tap on a delete button does not confirm the deletion', async () => {
  const tap = (name, timestamp) =>
    fireEvent.press(screen.getByRole('button', {name}), {
      nativeEvent: {timestamp, pageX: 300, pageY: 480},
    });
  await savePlace(ADDRESS, 'Maybe');
  await launchApp();
  await press('Edit');
  tap('Delete Maybe', 1000);
  tap('Delete', 1150);
  await press('Cancel');
  expect(await database.read(savedCount)).toBe(1);

  tap('Delete Maybe', 3000);
  tap('Delete', 4000);
  await screen.findByText('Search an address to save your block');
});
