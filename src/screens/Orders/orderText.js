import i18n from '../../i18n';
import { formatTime, formatWeekdayDate } from '../../utils/dates';

/** "48 Alder Street, Apt 4, Portland" for a home address or a site. */
export function formatStreetAddress({ street, unit, city }) {
  return [street, unit, city].filter(Boolean).join(', ');
}

/** "(503) 555-0142" for a number in E.164 format. */
export function formatPhone(phone) {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function formatPanelNames(order) {
  return order.panels.map(panel => panel.name).join(', ');
}

export function getLocationName(order) {
  return order.site?.name ?? i18n.t('orders:modes.home.label');
}

/** "7:30 am PST · At home" */
export function formatTimeAndLocation(order) {
  const { localSlot, timeZoneName } = order.schedule;
  return `${formatTime(localSlot)} ${timeZoneName} · ${getLocationName(order)}`;
}

/** The headline and the sentence below it, for the order's status. */
export function describeStatus(order) {
  if (order.status === 'scheduled') {
    return {
      title: formatWeekdayDate(order.schedule.localSlot),
      message: formatTimeAndLocation(order),
    };
  }
  return {
    title: i18n.t(`orders:status.${order.status}.title`),
    message: i18n.t(`orders:status.${order.status}.message`),
  };
}
