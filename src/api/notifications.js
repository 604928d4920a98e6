import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

async function updateSettingOptimistically(
  setting,
  { dispatch, queryFulfilled },
) {
  const patch = dispatch(
    baseApi.util.updateQueryData('getPushSettings', undefined, settings => {
      settings.items = settings.items.map(item =>
        item.topic === setting.topic ? setting : item,
      );
    }),
  );
  await queryFulfilled.catch(patch.undo);
}

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['NotificationPage']} */
    getNotifications: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/notifications' })),
      providesTags: ['Notifications'],
    }),
    /** @see {import('./schema').components['schemas']['NotificationItem']} */
    markNotificationRead: build.mutation({
      query: id => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({ url: '/notifications/read', method: 'POST' }),
      invalidatesTags: ['Notifications'],
    }),
    /** @see {import('./schema').components['schemas']['NotificationSettings']} */
    getPushSettings: build.query({
      query: () => '/notifications/settings',
      providesTags: ['NotificationSettings'],
    }),
    /** @see {import('./schema').components['schemas']['NotificationSettings']} */
    savePushSetting: build.mutation({
      query: setting => ({
        url: '/notifications/settings',
        method: 'PUT',
        body: { items: [setting] },
      }),
      onQueryStarted: updateSettingOptimistically,
    }),
    /** @see {import('./schema').components['schemas']['DeviceRegistration']} */
    registerDevice: build.mutation({
      query: body => ({ url: '/notifications/device', method: 'PUT', body }),
    }),
  }),
});

export const {
  useGetNotificationsInfiniteQuery,
  useGetPushSettingsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useSavePushSettingMutation,
} = notificationsApi;
