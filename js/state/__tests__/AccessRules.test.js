import {accessFor} from '../AccessRules';

const ENDS = '2027-02-01T00:00:00.000Z';

test.each([
  [-1, true],
  [0, false],
])('%s ms from its end, a plan unlocks the second profile: %s', (offset, paid) => {
  const access = accessFor({isPro: true, expiresAt: ENDS}, [{id: 'a'}, {id: 'b'}], Date.parse(ENDS) + offset);
  expect([access.paid, access.canUse('a'), access.canUse('b')]).toEqual([paid, true, paid]);
});
