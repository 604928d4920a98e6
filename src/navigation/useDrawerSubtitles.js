import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { homeApi } from '../api/home';
import { profileApi } from '../api/profile';
import i18n from '../i18n';
import { formatProviders } from '../screens/Wearables/metrics';
import { formatDayMonth, formatRecentTime } from '../utils/dates';

function describeFocusAreas(items = []) {
  return items
    .filter(item => item.enabled)
    .map(item => i18n.t(`focusAreas:areas.${item.area}.title`))
    .join(', ');
}

function describeLinks(links = []) {
  const failedLinks = links.filter(link => link.status === 'error');
  if (failedLinks.length > 0) {
    return i18n.t('wearables:banner.title', {
      providers: formatProviders(failedLinks.map(link => link.provider)),
    });
  }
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

  // The request waits for the drawer to open, so that it does not compete with Home's.
  useEffect(() => {
    if (isOpen) {
      dispatch(profileApi.util.prefetch('getFocusAreas', undefined, {}));
    }
  }, [dispatch, isOpen]);

  return {
    Connections: describeLinks(home?.wearables.links),
    FocusAreas: describeFocusAreas(focusAreas?.items),
    Orders: describeUpcomingOrder(home?.upcomingOrder),
  };
}
