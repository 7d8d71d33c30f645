import {screen} from '@testing-library/react-native';
import {billing} from '../../services/billing/billing';
import {passHours} from '../support/clock';
import {launchApp, press} from '../support/launchApp';
import {becomePro, lapsePro} from '../support/pro';

async function openPaywall(button) {
  await launchApp();
  await press('Settings');
  await press(button);
}

const failOnce = call =>
  jest.spyOn(billing, call).mockRejectedValueOnce(new Error('unreachable'));

test('a failed purchase keeps the trial, and Retry buys the chosen plan', async () => {
  await becomePro();
  await openPaywall('See plans');
  const purchase = failOnce('purchase');
  await press(/Yearly/, 'radio');
  await press('Subscribe for $39.99 a year');
  await screen.findByText(/Your plan has not changed/);
  expect(
    screen.getByText('Pro trial', {includeHiddenElements: true}),
  ).toBeTruthy();
  await press('Retry');
  expect(await screen.findByText('Pro subscription')).toBeVisible();
  expect(purchase.mock.calls).toEqual([['yearly'], ['yearly']]);
});

test('plans that fail to load can be asked for again', async () => {
  failOnce('getOffers');
  await openPaywall('Try Pro');
  await press('Retry');
  expect(await screen.findByText('Start 7-day free trial')).toBeVisible();
});

test('Restore says when there is nothing, and brings back what there is', async () => {
  await lapsePro();
  await openPaywall('Renew Pro');
  await press('Restore');
  await screen.findByText('There is no current subscription to restore.');
  await billing.simulate('active');
  await press('Restore');
  expect(await screen.findByText('Pro subscription')).toBeVisible();
});

test('a trial ends while the app is open', async () => {
  await openPaywall('Try Pro');
  await press('Start 7-day free trial');
  await screen.findByText('Pro trial');
  passHours(7 * 24);
  expect(await screen.findByText(/^Pro ended on/)).toBeVisible();
});
