import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../api/orders';
import {
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../components';
import { OrderActions } from './components/OrderActions';
import { OrderedPanels, VisitDetails } from './components/OrderFacts';
import { OrderHero } from './components/OrderHero';
import { OrderTimeline } from './components/OrderTimeline';
import { PreparationGuide } from './components/PreparationGuide';

const POLLING_INTERVAL_MS = 30000;

function OrderSections({ order, isConfirmation }) {
  const { t } = useTranslation('orders');
  const isScheduled = order.status === 'scheduled';
  const visitDetails = order.mode && <VisitDetails order={order} />;

  return (
    <>
      <OrderHero
        order={order}
        eyebrow={isConfirmation && isScheduled ? t('detail.booked') : undefined}
      />
      {isScheduled && visitDetails}
      {isScheduled && <PreparationGuide order={order} />}
      <SectionHeader variant="overline" title={t('timeline.title')} />
      <OrderTimeline order={order} />
      <OrderedPanels order={order} />
      {!isScheduled && visitDetails}
    </>
  );
}

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const { orderId, isConfirmation } = route.params;
  const isFocused = useIsFocused();
  const orderQuery = useGetOrderQuery(orderId, {
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const order = orderQuery.currentData;

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={orderQuery.refetch}
      footer={
        order && order.status !== 'drawn' && <OrderActions order={order} />
      }
    >
      <QueryState
        query={orderQuery}
        skeleton={
          <>
            <Skeleton height={148} radius={20} />
            <SkeletonList />
          </>
        }
      >
        {() => <OrderSections order={order} isConfirmation={isConfirmation} />}
      </QueryState>
    </Screen>
  );
}
