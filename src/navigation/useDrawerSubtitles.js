import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { homeApi } from '../api/home';
import { profileApi } from '../api/profile';
import i18n from '../i18n';
import {
  describeFailedLinks,
  formatProviders,
} from '../screens/Wearables/metrics';
import { formatDayMonth, formatRecentTime } from '../utils/dates';

function describeFocusAreas(items = []) {
  return items
    .filter(item => item.enabled)
    .map(item => i18n.t(`focusAreas:areas.${item.area}.title`))
    .join(', ');
}

function describeLatestSync(links) {
  const [latestLink] = links
    .filter(link => link.lastSyncAt)
    .sort((first, second) => second.lastSyncAt.localeCompare(first.lastSyncAt));
  return (
    latestLink &&
    i18n.t('drawer.Connections.synced', {
      provider: formatProviders([latestLink.provider]),
      time: formatRecentTime(latestLink.lastSyncAt),
    })
  );
}

function describeUpcomingOrder(order) {
  return (
    order?.status === 'scheduled' &&
    i18n.t('drawer.Orders.next', {
      date: formatDayMonth(order.schedule.localSlot),
    })
  );
}

/** Returns subtitles by route name, from cached data. A row with nothing to report has a falsy one. */
export function useDrawerSubtitles(isOpen) {
  const dispatch = useDispatch();
  const { data: home } = homeApi.endpoints.getHome.useQueryState();
  const { data: focusAreas } =
    profileApi.endpoints.getFocusAreas.useQueryState();
  const links = home?.wearables.links ?? [];

  // The request waits for the drawer to open, so that it does not compete with Home's.
  useEffect(() => {
    if (isOpen) {
      dispatch(profileApi.util.prefetch('getFocusAreas', undefined, {}));
    }
  }, [dispatch, isOpen]);

  return {
    Connections: describeFailedLinks(links) ?? describeLatestSync(links),
    FocusAreas: describeFocusAreas(focusAreas?.items),
    Orders: describeUpcomingOrder(home?.upcomingOrder),
  };
}
