import { PRODUCTS } from '@metwell/core/billing/products';

import { api, createCallableQuery } from '../api';

async function loadOffers(argument, { extra }) {
  const storeOffers = await extra.adapters.billing.getOffers().catch(() => []);
  const offers = PRODUCTS.flatMap(({ productId, tier }) =>
    storeOffers
      .filter((offer) => offer.productId === productId)
      .map((offer) => ({ ...offer, tier })),
  );
  return offers.length > 0 ? { data: offers } : { error: { reason: 'offersUnavailable' } };
}

export const billingApi = api.enhanceEndpoints({ addTagTypes: ['Subscription'] }).injectEndpoints({
  endpoints: (build) => ({
    getOffers: build.query({ queryFn: loadOffers }),
    getSubscription: build.query({
      query: createCallableQuery('getSubscription'),
      providesTags: ['Subscription'],
    }),
  }),
});

export const { useGetOffersQuery, useLazyGetSubscriptionQuery } = billingApi;
