import { useEffect } from 'react';
import {
  useGetOrdersInfiniteQuery,
  useGetReminderPermissionQuery,
} from '../../api/orders';
import { getPageItems } from '../../api/pagination';
import { useServices } from '../../context/ServicesContext';
import i18n from '../../i18n';
import { formatTime, parseDate } from '../../utils/dates';

export function hasUpcomingReminder(order) {
  return (
    order.status === 'scheduled' &&
    parseDate(order.schedule.reminderAt) > Date.now()
  );
}

function buildReminder({ id, schedule }) {
  const { localSlot, localFastingStart, reminderAt } = schedule;
  return {
    orderId: id,
    title: i18n.t('orders:reminder.title', { time: formatTime(localSlot) }),
    body: localFastingStart
      ? i18n.t('orders:reminder.fasting', {
          time: formatTime(localFastingStart),
        })
      : i18n.t('orders:reminder.noFasting'),
    timestamp: parseDate(reminderAt).getTime(),
  };
}

/** Keeps the phone's reminders equal to the scheduled orders, wherever those were changed. */
export function useDrawReminders(hasScheduledOrder) {
  const { reminders } = useServices();
  const options = { skip: !hasScheduledOrder };
  const { data: orders } = useGetOrdersInfiniteQuery(undefined, options);
  const { data: hasPermission } = useGetReminderPermissionQuery(
    undefined,
    options,
  );

  useEffect(() => {
    if (!hasScheduledOrder) {
      reminders.cancelDrawReminders();
    } else if (orders && hasPermission) {
      reminders.replaceDrawReminders(
        getPageItems(orders).filter(hasUpcomingReminder).map(buildReminder),
      );
    }
  }, [hasPermission, hasScheduledOrder, orders, reminders]);
}
