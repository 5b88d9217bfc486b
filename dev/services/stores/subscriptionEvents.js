const DAY_MS = 86_400_000;
const PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;

export const APP_IDENTIFIER = 'app.metwell.development';

/** A fake store's record of a subscription. Access lasts until `endsMs`. */
export function createSubscription({ productId, accountToken }, currentMs) {
  return {
    productId,
    accountToken,
    state: 'active',
    endsMs: currentMs + PERIOD_MS,
    isRenewing: true,
  };
}

/** The fields that each event in a subscription's life changes. */
export const SUBSCRIPTION_EVENTS = {
  renew: ({ endsMs }, currentMs) => ({
    state: 'active',
    endsMs: Math.max(endsMs, currentMs) + PERIOD_MS,
    isRenewing: true,
  }),
  cancel: () => ({ isRenewing: false }),
  startGracePeriod: (subscription, currentMs) => ({
    state: 'grace',
    endsMs: currentMs + GRACE_PERIOD_MS,
  }),
  putOnHold: (subscription, currentMs) => ({ state: 'onHold', endsMs: currentMs }),
  expire: (subscription, currentMs) => ({ state: 'expired', endsMs: currentMs, isRenewing: false }),
  // The expiry date stays in the future, so only the state shows a refund.
  refund: () => ({ state: 'refunded', isRenewing: false }),
};
