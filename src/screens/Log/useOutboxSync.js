import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useIsOnline } from '../../store/connection';
import { selectNextItem } from '../../store/outbox';
import { deliverItem } from '../../store/outboxDelivery';
import { routeRequested } from '../../store/pendingRoute';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;

function getRetryDelay(attemptCount) {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/** Sends the outbox one item at a time. A new connection or a changed item restarts the attempt. */
export function useOutboxSync() {
  const { t } = useTranslation('log');
  const { showMessage } = useFlashMessage();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const item = useSelector(selectNextItem);

  useEffect(() => {
    if (!item || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    let retryTimer;

    async function attemptDelivery(attemptCount) {
      const { outcome, data } = await dispatch(
        deliverItem(item, { attemptCount, signal: controller.signal }),
      );
      if (outcome === 'deferred' && !controller.signal.aborted) {
        retryTimer = setTimeout(
          () => attemptDelivery(attemptCount + 1),
          getRetryDelay(attemptCount),
        );
      } else if (outcome === 'rejected') {
        showMessage(t(`outbox.rejected.${item.kind}`), 'danger');
      } else if (data?.urgentMessage) {
        dispatch(
          routeRequested({ name: 'CheckIn', params: { urgentCheckIn: data } }),
        );
      }
    }

    attemptDelivery(1);
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [dispatch, isOnline, item, showMessage, t]);
}
