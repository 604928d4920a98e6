import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { useCancelOrderMutation } from '../../../api/orders';
import { Button, ConfirmSheet, Notice } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { openRoute } from '../../../navigation/openRoute';
import { useIsOnline } from '../../../store/connection';

function CancelSheet({ orderId, onClose }) {
  const { t } = useTranslation('orders');
  const { showMessage } = useFlashMessage();
  const [cancelOrder, { isLoading, error }] = useCancelOrderMutation();

  async function confirmCancellation() {
    const { data } = await cancelOrder(orderId);
    if (data) {
      onClose();
      showMessage(t('cancel.done'));
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('cancel.title')}
      message={t('cancel.message')}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      isLoading={isLoading}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      {error && <Notice tone="warning" message={getErrorMessage(error)} />}
    </ConfirmSheet>
  );
}

function ScheduledActions({ orderId }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={tw`flex-row gap-3`}>
      <Button
        variant="dangerOutline"
        label={t('cancel.action')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
        style={tw`flex-1 px-2`}
      />
      <Button
        variant="secondary"
        label={t('reschedule.title')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('RescheduleDraw', { orderId })}
        style={tw`flex-1 px-2`}
      />
      {isConfirming && (
        <CancelSheet orderId={orderId} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}

/** What the member can do next. A drawn order has no action. */
export function OrderActions({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();

  if (order.status === 'scheduled') {
    return <ScheduledActions orderId={order.id} />;
  }
  if (order.status === 'resulted') {
    return (
      <Button
        label={t('detail.seeResults')}
        onPress={() => openRoute('Results')}
      />
    );
  }
  return (
    <Button
      label={t('book.title')}
      onPress={() => navigation.popTo('BookDraw')}
    />
  );
}
