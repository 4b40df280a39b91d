import fc from 'fast-check';

import { LOCAL_STORE_PLANS, standingAt } from '@/domain/account/entitlement';
import { afterCancelling, afterPurchase, entitlementOf } from '@/domain/account/subscription';
import { DAY } from '@/domain/time';

const [monthly] = LOCAL_STORE_PLANS;

it('neither shortens nor lengthens paid time, whatever is bought or cancelled', () => {
  const step = fc.tuple(fc.nat(400), fc.constantFrom(...LOCAL_STORE_PLANS, 'cancel'));
  const property = fc.property(fc.array(step), (steps) => {
    let now = 0;
    let subscription = afterPurchase(null, monthly, now);
    for (const [days, plan] of steps) {
      now += days * DAY;
      const before = entitlementOf(subscription, now);
      subscription =
        plan === 'cancel'
          ? afterCancelling(subscription, now)
          : afterPurchase(subscription, plan, now);
      const after = entitlementOf(subscription, now);
      if (before.active) expect(after.expiresAt).toBe(before.expiresAt);
      expect(after.active).toBe(before.active || plan !== 'cancel');
    }
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  [29, 'renews'],
  [30, 'grace'],
  [33, 'lapsed'],
])('on day %d, a month that was cached on day 0 stands as %s', (day, standing) => {
  expect(standingAt(entitlementOf(afterPurchase(null, monthly, 0), 0), day * DAY)).toBe(standing);
});
