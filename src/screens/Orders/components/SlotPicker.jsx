import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  ChipBar,
  Notice,
  QueryState,
  SectionHeader,
  Skeleton,
  Text,
  Touchable,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import {
  formatDayOfMonth,
  formatMonth,
  formatShortWeekday,
  formatTime,
  formatWeekdayDate,
} from '../../../utils/dates';
import { getLocalSlot } from '../useAppointment';

function DayTile({ date, isSelected, onPress }) {
  const { tw } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatWeekdayDate(date)}
      onPress={onPress}
      style={[
        tw`min-w-16 items-center rounded-2xl border px-3 py-2`,
        isSelected ? tw`border-action bg-action` : tw`border-border bg-card`,
      ]}
    >
      <Text variant="caption" color={isSelected ? 'white' : 'text'}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="heading" color={isSelected ? 'white' : 'text'}>
        {formatDayOfMonth(date)}
      </Text>
    </Touchable>
  );
}

function DaysAndTimes({
  days,
  appointment: { day, slot, setDate, setSlotId },
}) {
  const { tw } = useAppTheme();
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={tw`-mx-4 shrink-0 grow-0`}
        contentContainerStyle={tw`gap-2 px-4`}
      >
        {days.map(({ date }) => (
          <DayTile
            key={date}
            date={date}
            isSelected={date === day.date}
            onPress={() => setDate(date)}
          />
        ))}
      </ScrollView>
      <ChipBar
        key={day.date}
        value={slot?.id}
        onChange={setSlotId}
        options={day.slots.map(option => ({
          value: option.id,
          label: formatTime(getLocalSlot(day, option)),
        }))}
      />
    </>
  );
}

export function SlotPicker({ appointment }) {
  const { t } = useTranslation('orders');
  const { mode, day, hasLocation, availabilityQuery } = appointment;

  return (
    <>
      <SectionHeader
        variant="overline"
        title={t('slots.title')}
        detail={
          day &&
          t('slots.detail', {
            month: formatMonth(day.date),
            timeZone: day.timeZoneName,
          })
        }
      />
      {hasLocation ? (
        <QueryState
          query={availabilityQuery}
          skeleton={
            <>
              <Skeleton height={58} radius={16} />
              <Skeleton height={44} radius={22} />
            </>
          }
          isEmpty={({ days }) => days.length === 0}
          empty={
            <Notice
              tone="warning"
              icon={CalendarX}
              message={t('slots.empty')}
            />
          }
        >
          {({ days }) => <DaysAndTimes days={days} appointment={appointment} />}
        </QueryState>
      ) : (
        <Text color="muted">{t(`slots.needsLocation.${mode}`)}</Text>
      )}
    </>
  );
}
