import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useIsOnline } from '../../../store/connection';
import { hasAccess } from '../membershipStatus';
import { usePurchase } from '../usePurchase';
import { PanelSheet } from './PanelSheet';
import { PurchaseButton } from './PurchaseButton';

export function AddOnSheet({ addOn, membership, prices, onClose }) {
  const { t } = useTranslation('membership');
  const { tw } = useAppTheme();
  const { showMessage } = useFlashMessage();
  const isOnline = useIsOnline();
  const checkout = usePurchase(membership);
  const memberNoteKey = isOnline ? 'addOns.oneTime' : 'offline';

  function handlePurchased() {
    onClose();
    showMessage(t('addOns.purchased', { name: addOn.name }));
  }

  const footer = (
    <>
      {hasAccess(membership) && (
        <PurchaseButton
          panel={addOn}
          labelKey={addOn.creditCount > 0 ? 'addOns.buyAnother' : 'addOns.buy'}
          prices={prices}
          checkout={checkout}
          onPurchased={handlePurchased}
        />
      )}
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {t(hasAccess(membership) ? memberNoteKey : 'addOns.membersOnly')}
      </Text>
    </>
  );
  return <PanelSheet panel={addOn} footer={footer} onClose={onClose} />;
}
