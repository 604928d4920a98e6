import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

// A refusal also invalidates these, so a taken slot or a used baseline disappears from the form.
const ORDER_CHANGE_TAGS = ['Orders', 'Membership', 'Slots'];

const ordersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['OrderPage']} */
    getOrders: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/orders' })),
      providesTags: ['Orders'],
    }),
    /** @see {import('./schema').components['schemas']['Order']} */
    getOrder: build.query({
      query: orderId => `/orders/${orderId}`,
      providesTags: ['Orders'],
    }),
    /** @see {import('./schema').components['schemas']['SiteList']} */
    getSites: build.query({ query: () => '/orders/sites' }),
    /**
     * Takes `{ siteId }` or, for a home visit, `{ state }`.
     *
     * @see {import('./schema').components['schemas']['Availability']}
     */
    getAvailability: build.query({
      query: params => ({ url: '/orders/availability', params }),
      providesTags: ['Slots'],
      keepUnusedDataFor: 60,
    }),
    /** @see {import('./schema').components['schemas']['Order']} */
    bookDraw: build.mutation({
      query: body => ({ url: '/orders', method: 'POST', body }),
      invalidatesTags: ORDER_CHANGE_TAGS,
    }),
    /** @see {import('./schema').components['schemas']['Order']} */
    rescheduleDraw: build.mutation({
      query: ({ orderId, ...body }) => ({
        url: `/orders/${orderId}/appointment`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ORDER_CHANGE_TAGS,
    }),
    /** @see {import('./schema').components['schemas']['Order']} */
    cancelOrder: build.mutation({
      query: orderId => ({ url: `/orders/${orderId}/cancel`, method: 'POST' }),
      invalidatesTags: ORDER_CHANGE_TAGS,
    }),

    /** A query, so that it is read again when the member returns from the phone's settings. */
    getReminderPermission: build.query({
      queryFn: async (_argument, { extra: services }) => ({
        data: await services.reminders.hasPermission(),
      }),
      providesTags: ['NotificationSettings'],
    }),
    requestReminderPermission: build.mutation({
      queryFn: async (_argument, { extra: services }) => ({
        data: await services.reminders.requestPermission(),
      }),
      invalidatesTags: ['NotificationSettings'],
    }),
  }),
});

export const {
  useBookDrawMutation,
  useCancelOrderMutation,
  useGetAvailabilityQuery,
  useGetOrderQuery,
  useGetOrdersInfiniteQuery,
  useGetReminderPermissionQuery,
  useGetSitesQuery,
  useLazyGetAvailabilityQuery,
  useRequestReminderPermissionMutation,
  useRescheduleDrawMutation,
} = ordersApi;
