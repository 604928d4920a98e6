import { useTranslation } from 'react-i18next';
import { useGetOrderQuery } from '../../api/orders';
import {
  Button,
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

function OrderSections({ order, isConfirmation }) {
  const { t } = useTranslation('orders');
  const isScheduled = order.status === 'scheduled';
  const visitCard = order.mode && <VisitDetails order={order} />;

  return (
    <>
      <OrderHero
        order={order}
        eyebrow={isConfirmation ? t('detail.booked') : undefined}
      />
      {isScheduled && visitCard}
      {isScheduled && <PreparationGuide order={order} />}
      <SectionHeader variant="overline" title={t('timeline.title')} />
      <OrderTimeline order={order} />
      <OrderedPanels order={order} />
      {!isScheduled && visitCard}
    </>
  );
}

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const { orderId } = route.params;
  const orderQuery = useGetOrderQuery(orderId);
  const order = orderQuery.currentData;
  const isConfirmation =
    route.params.isConfirmation && order?.status === 'scheduled';
  const footer = isConfirmation ? (
    <Button label={t('actions.done')} onPress={() => navigation.goBack()} />
  ) : (
    order && order.status !== 'drawn' && <OrderActions order={order} />
  );

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={orderQuery.refetch}
      footer={footer}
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
