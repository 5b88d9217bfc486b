/** Desktop has no store: it shows the plan that the user bought on the phone. */
export const billing = {
  store: null,
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('billing.purchase requires a store; store is null')),
  entitlement: async () => [],
  restore: async () => [],
  finishPurchase: async () => {},
  subscribeToPurchases: () => () => {},
};
