import {createLocalBilling} from '../LocalBilling';

const DAY_MS = 86400000;

test('the trial lasts 7 days and comes once; restore finds what is active', async () => {
  let ledger;
  let time = Date.parse('2027-01-06T12:00:00Z');
  const billing = createLocalBilling({read: () => ledger, write: (next) => (ledger = next), now: () => time});

  expect(await billing.restore()).toEqual({isPro: false, plan: 'none', expiresAt: null});
  const trial = await billing.purchase('monthly');
  expect(trial).toEqual({isPro: true, plan: 'trial', expiresAt: '2027-01-13T12:00:00.000Z'});
  expect(await billing.restore()).toEqual(trial);

  time += 7 * DAY_MS;
  expect((await billing.getEntitlement()).isPro).toBe(false);
  expect(await billing.getPlans()).toMatchObject([{id: 'monthly', trialDays: 0}, {id: 'yearly'}]);
  expect(await billing.purchase('monthly')).toEqual({
    isPro: true,
    plan: 'monthly',
    expiresAt: '2027-02-13T12:00:00.000Z',
  });
  expect((await billing.cancel()).isPro).toBe(false);
});
