import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMembershipQuery } from '../../api/membership';
import {
  useBookDrawMutation,
  useRequestReminderPermissionMutation,
} from '../../api/orders';
import {
  LapsedState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  toggleListValue,
} from '../../components';
import { hasAccess } from '../Membership/membershipStatus';
import { AppointmentForm } from './components/AppointmentForm';
import { PanelPicker } from './components/PanelPicker';

function listOwnedPanels({ baseline, baselineUsedForPeriod, addOns }) {
  const ownedAddOns = addOns.filter(addOn => addOn.creditCount > 0);
  return baselineUsedForPeriod ? ownedAddOns : [baseline, ...ownedAddOns];
}

function BookingForm({ membership, navigation }) {
  const { t } = useTranslation('orders');
  const [bookDraw, { isUninitialized }] = useBookDrawMutation();
  const [requestReminderPermission] = useRequestReminderPermissionMutation();
  // Storing the exclusions selects an add-on as soon as it is bought.
  const [excludedIds, setExcludedIds] = useState([]);
  const ownedPanels = listOwnedPanels(membership);
  const selectedPanels = ownedPanels.filter(
    panel => !excludedIds.includes(panel.id),
  );

  const handleBooked = useCallback(
    order => {
      requestReminderPermission();
      navigation.replace('OrderDetail', {
        orderId: order.id,
        isConfirmation: true,
      });
    },
    [navigation, requestReminderPermission],
  );

  const panelPicker = (
    <PanelPicker
      membership={membership}
      ownedPanels={ownedPanels}
      selectedPanels={selectedPanels}
      onToggle={panelId =>
        setExcludedIds(toggleListValue(excludedIds, panelId))
      }
    />
  );

  // A submitted form stays mounted although its booking uses the last credit.
  if (ownedPanels.length === 0 && isUninitialized) {
    return (
      <Screen title={t('book.title')} offlineMessage={t('offline')}>
        {panelPicker}
      </Screen>
    );
  }
  return (
    <AppointmentForm
      flow="book"
      hasPanels={selectedPanels.length > 0}
      fastingHours={Math.max(
        0,
        ...selectedPanels.map(panel => panel.fastingHours),
      )}
      onSubmit={request =>
        bookDraw({
          ...request,
          panelIds: selectedPanels.map(panel => panel.id),
        })
      }
      onSaved={handleBooked}
    >
      {panelPicker}
    </AppointmentForm>
  );
}

export function BookDrawScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const membershipQuery = useGetMembershipQuery();
  const membership = membershipQuery.data;

  if (membership && hasAccess(membership)) {
    return <BookingForm membership={membership} navigation={navigation} />;
  }
  return (
    <Screen title={t('book.title')} offlineMessage={t('offline')}>
      <QueryState
        query={membershipQuery}
        skeleton={
          <>
            <Skeleton height={104} radius={16} />
            <SkeletonList rowCount={1} />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {({ status }) => (
          <LapsedState
            message={status === 'none' ? t('book.needsMembership') : undefined}
          />
        )}
      </QueryState>
    </Screen>
  );
}
