import { baseApi } from './baseApi';
import { storeResponseAs } from './mutationHandlers';

const membershipApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['MembershipOverview']} */
    getMembership: build.query({
      query: () => '/membership',
      // Focus areas decide which add-ons are suggested.
      providesTags: ['Membership', 'FocusAreas'],
    }),

    /** Maps each product id to the price that the store formats. */
    getStorePrices: build.query({
      async queryFn(productIds, { extra: services }) {
        try {
          const products = await services.billing.getProducts(productIds);
          const entries = products.map(({ id, displayPrice }) => [
            id,
            displayPrice,
          ]);
          return { data: Object.fromEntries(entries) };
        } catch {
          return { error: { code: 'store_unavailable' } };
        }
      },
    }),

    /** @see {import('./schema').components['schemas']['MembershipOverview']} */
    submitPurchase: build.mutation({
      query: body => ({ url: '/membership/purchases', method: 'POST', body }),
      // Shows the result at once, so that the product cannot be bought again during the refetch.
      onQueryStarted: storeResponseAs('getMembership'),
      invalidatesTags: ['Account', 'Membership', 'Orders'],
    }),
  }),
});

export const {
  useGetMembershipQuery,
  useGetStorePricesQuery,
  useSubmitPurchaseMutation,
} = membershipApi;
