import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { FirstDrawHero } from '../../Home/components/FirstDrawHero';
import { useDrawReminders } from '../useDrawReminders';
import { OrderCard } from './OrderCard';
import { OrderHero } from './OrderHero';

/** The order is Home's hero until the member has results, and a card afterwards. */
export function OrdersHomeSection({ home }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const order = home.upcomingOrder;
  const isScheduled = order?.status === 'scheduled';
  useDrawReminders(isScheduled);

  if (!order) {
    return null;
  }
  if (home.results?.latestCollectedOn) {
    return <OrderCard order={order} />;
  }
  if (order.status === 'pending') {
    return <FirstDrawHero />;
  }
  return (
    <OrderHero
      order={order}
      eyebrow={isScheduled ? t('home.upcoming') : undefined}
    >
      <Button
        variant="onHero"
        label={t(isScheduled ? 'home.prepare' : 'home.track')}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
        style={tw`mt-3`}
      />
    </OrderHero>
  );
}
