/** The monthly subscriptions, lowest tier first. Both stores use the same product ids. */
export const PRODUCTS = [
  { productId: 'metwell_professional_monthly', tier: 'professional' },
  { productId: 'metwell_syndicate_monthly', tier: 'syndicate' },
];

export const PRODUCT_IDS = PRODUCTS.map((product) => product.productId);

/** Returns the tier that `productId` grants, or null for an unknown product. */
export function getProductTier(productId) {
  return PRODUCTS.find((product) => product.productId === productId)?.tier ?? null;
}

/** Orders tiers: 0 for free, then 1 and 2. */
export function getTierRank(tier) {
  return PRODUCTS.findIndex((product) => product.tier === tier) + 1;
}
