export const PAID_TIERS = ['professional', 'syndicate'];

export const TIER_LIMITS = {
  free: { scansPerDay: 15, searchesPerWeek: 10, communityCount: 1, emailsPerDay: 30 },
  professional: {
    scansPerDay: Infinity,
    searchesPerWeek: 50,
    communityCount: 10,
    emailsPerDay: 300,
  },
  syndicate: {
    scansPerDay: Infinity,
    searchesPerWeek: 200,
    communityCount: Infinity,
    emailsPerDay: 300,
  },
};

/**
 * The tier in force: a paid tier counts as free once `tierExpiresAt` has passed.
 * @param {{ tier: string, tierExpiresAt: string | null }} user
 * @param {Date} currentTime
 */
export function getActiveTier({ tier, tierExpiresAt }, currentTime) {
  const isExpired = Boolean(tierExpiresAt) && new Date(tierExpiresAt) <= currentTime;
  return PAID_TIERS.includes(tier) && !isExpired ? tier : 'free';
}

export function getTierLimits(user, currentTime) {
  return TIER_LIMITS[getActiveTier(user, currentTime)];
}

export function hasPaidTier(user, currentTime) {
  return getActiveTier(user, currentTime) !== 'free';
}
