import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { notificationsApi } from '../../api/notifications';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../store/connection';
import { routeRequested } from '../../store/pendingRoute';
import { getNotificationRoute, isKnownNotification } from './notificationKinds';

const { markNotificationRead, registerDevice } = notificationsApi.endpoints;
const UNTRACKED = { track: false };

/** A push message carries only an id, so the inbox opens if the server cannot be asked. */
function openNotification(notificationId) {
  return async dispatch => {
    const { data: notification } = await dispatch(
      markNotificationRead.initiate(notificationId, UNTRACKED),
    );
    const route = isKnownNotification(notification)
      ? getNotificationRoute(notification)
      : { name: 'Notifications' };
    dispatch(routeRequested(route));
  };
}

/** Binds this device's push token to the session, and opens the screen of a tapped message. */
export function usePushRegistration() {
  const dispatch = useDispatch();
  const { push } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    return push.subscribeToDevice(device =>
      dispatch(registerDevice.initiate(device, UNTRACKED)),
    );
  }, [dispatch, isOnline, push]);

  useEffect(
    () => push.subscribeToTaps(id => dispatch(openNotification(id))),
    [dispatch, push],
  );
}
