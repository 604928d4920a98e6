import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useIsOnline } from '../../../store/connection';
import { openSubscriptionSettings } from '../subscriptionSettings';

export function BillingRows({ store, checkout }) {
  const { t } = useTranslation('membership');
  const { showMessage } = useFlashMessage();
  const isOnline = useIsOnline();

  async function handleRestore() {
    if (await checkout.restore()) {
      showMessage(t('billing.restored'));
    }
  }

  return (
    <>
      <SectionHeader variant="overline" title={t('billing.title')} />
      <ListCard>
        {store && (
          <ListRow
            icon={CreditCard}
            tone="neutral"
            title={t('billing.manage')}
            subtitle={t(`billing.stores.${store}`)}
            onPress={() => openSubscriptionSettings(store)}
          />
        )}
        <ListRow
          icon={RotateCcw}
          tone="neutral"
          title={t('billing.restore')}
          subtitle={t('billing.restoreHint')}
          disabled={!isOnline || checkout.activeFlow !== null}
          trailing={
            checkout.activeFlow === 'restore' ? (
              <ActivityIndicator aria-hidden />
            ) : undefined
          }
          onPress={handleRestore}
        />
      </ListCard>
    </>
  );
}
