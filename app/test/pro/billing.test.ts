import {checkAllowed, isProNow} from '../../redux/pro';
import {stateReplaced, store} from '../../redux/store';
import {billing} from '../../services/billing/billing';
import {allows} from '../../services/billing/gates';
import {passHours} from '../support/clock';
import {launchApp} from '../support/launchApp';
import {becomePro, lapsePro} from '../support/pro';

const startHeadless = () => store.dispatch(stateReplaced({}));

test.each([
  ['export', 1, false, true],
  ['share', 1, false, true],
  ['alerts', 1, false, true],
  ['history', 1, false, true],
  ['layers', 3, true, true],
  ['layers', 4, false, true],
  ['layers', 9, false, true],
  ['places', 5, true, true],
  ['places', 6, false, true],
  ['places', 50, false, true],
  ['places', 51, false, false],
])('%s × %i: free %s, Pro %s', (feature, wanted, free, pro) => {
  expect(allows(feature, false, wanted)).toBe(free);
  expect(allows(feature, true, wanted)).toBe(pro);
});

test('the trial lasts seven days and is given once', async () => {
  expect(await billing.purchase('yearly')).toMatchObject({state: 'trial'});
  passHours(6.9 * 24);
  expect(await billing.restore()).toMatchObject({isPro: true});
  passHours(0.2 * 24);
  expect(await billing.restore()).toMatchObject({
    isPro: false,
    state: 'expired',
  });
  expect((await billing.getOffers()).some(offer => offer.trialDays)).toBe(
    false,
  );
  expect(await billing.purchase('yearly')).toMatchObject({state: 'active'});
});

test.each([
  ['a monthly plan', () => billing.purchase('monthly'), 27, 32],
  ['a yearly plan', () => billing.purchase('yearly'), 364, 367],
  ['a billing issue', () => billing.simulate('billingIssue'), 2, 4],
])('%s ends by the clock', async (_, begin, dayOn, dayOff) => {
  await lapsePro();
  await begin();
  passHours(dayOn * 24);
  expect(await checkAllowed('export')).toBe(true);
  passHours((dayOff - dayOn) * 24);
  expect(isProNow()).toBe(false);
});

test('when billing fails, a headless task keeps the last entitlement until it ends', async () => {
  await becomePro();
  const failing = jest
    .spyOn(billing, 'getEntitlement')
    .mockRejectedValue(new Error('unreachable'));
  startHeadless();
  expect(await checkAllowed('alerts')).toBe(true);
  passHours(8 * 24);
  startHeadless();
  expect(await checkAllowed('alerts')).toBe(false);
  failing.mockRestore();
});

test('Pro lasts through a relaunch', async () => {
  await becomePro();
  startHeadless();
  await launchApp();
  expect(isProNow()).toBe(true);
});
