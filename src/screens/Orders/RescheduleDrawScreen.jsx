import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery, useRescheduleDrawMutation } from '../../api/orders';
import { ListCard, ListRow, QueryState, Screen } from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { formatWeekdayDate } from '../../utils/dates';
import { AppointmentForm } from './components/AppointmentForm';
import { formatTimeAndLocation } from './orderText';

export function RescheduleDrawScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { showMessage } = useFlashMessage();
  const { orderId } = route.params;
  const orderQuery = useGetOrderQuery(orderId);
  const [rescheduleDraw] = useRescheduleDrawMutation();
  const order = orderQuery.currentData;

  const handleRescheduled = useCallback(() => {
    showMessage(t('reschedule.saved'));
    navigation.goBack();
  }, [navigation, showMessage, t]);

  if (!order) {
    return (
      <Screen title={t('reschedule.title')}>
        <QueryState query={orderQuery} />
      </Screen>
    );
  }
  return (
    <AppointmentForm
      flow="reschedule"
      order={order}
      hasPanels
      fastingHours={order.fastingHours}
      onSubmit={request => rescheduleDraw({ orderId, ...request })}
      onSaved={handleRescheduled}
    >
      <ListCard>
        <ListRow
          icon={CalendarClock}
          tone="neutral"
          title={t('reschedule.current', {
            date: formatWeekdayDate(order.schedule.localSlot),
          })}
          subtitle={formatTimeAndLocation(order)}
        />
      </ListCard>
    </AppointmentForm>
  );
}
