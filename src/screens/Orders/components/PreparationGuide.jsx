import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GlassWater from 'lucide-react-native/icons/glass-water';
import IdCard from 'lucide-react-native/icons/id-card';
import Pill from 'lucide-react-native/icons/pill';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { useGetReminderPermissionQuery } from '../../../api/orders';
import { ListCard, ListRow, Notice, SectionHeader } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { formatTime, formatWeekday } from '../../../utils/dates';
import { hasUpcomingReminder } from '../useDrawReminders';

const NOTE_ICONS = {
  biotin: Pill,
  cycle_day: CalendarHeart,
  early_morning: Sunrise,
  no_hard_exercise: Dumbbell,
  photo_id: IdCard,
};

function ReminderNotice() {
  const { t } = useTranslation('orders');
  const { reminders } = useServices();
  const { data: hasPermission } = useGetReminderPermissionQuery();

  if (hasPermission === undefined) {
    return null;
  }
  return hasPermission ? (
    <Notice icon={Bell} message={t('reminder.enabled')} />
  ) : (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('reminder.denied')}
      action={{
        label: t('reminder.openSettings'),
        onPress: () => reminders.openSettings(),
      }}
    />
  );
}

export function PreparationGuide({ order }) {
  const { t } = useTranslation('orders');
  const { localFastingStart } = order.schedule;
  const fastingKey = localFastingStart ? 'fasting' : 'noFasting';
  const fastingStart = localFastingStart && {
    time: formatTime(localFastingStart),
    weekday: formatWeekday(localFastingStart),
  };

  return (
    <>
      <SectionHeader variant="overline" title={t('preparation.title')} />
      <ListCard>
        <ListRow
          icon={GlassWater}
          title={t(`preparation.${fastingKey}.title`, { ...fastingStart })}
          subtitle={t(`preparation.${fastingKey}.detail`)}
        />
        {[...order.preparationNotes, 'photo_id'].map(note => (
          <ListRow
            key={note}
            icon={NOTE_ICONS[note]}
            tone="neutral"
            title={t(`preparation.${note}.title`)}
            subtitle={t(`preparation.${note}.detail`)}
          />
        ))}
      </ListCard>
      {hasUpcomingReminder(order) && <ReminderNotice />}
    </>
  );
}
