import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { useIsOnline } from '../../../store/connection';
import { PurchaseNotice } from './PurchaseNotice';

// The store has, or may yet take, the payment, so buying again could charge twice.
const UNSETTLED_OUTCOMES = ['pending', 'unrecorded'];

/** Buys `panel` through `checkout` (from `usePurchase`). `labelKey` is translated with the price. */
export function PurchaseButton({
  panel,
  labelKey,
  prices,
  checkout,
  onPurchased,
}) {
  const { t } = useTranslation('membership');
  const isOnline = useIsOnline();
  const price = prices.getPrice(panel);

  async function handlePress() {
    if (await checkout.purchase(panel.productId)) {
      onPurchased();
    }
  }

  if (!price && !prices.isFetching && isOnline) {
    return (
      <Notice
        tone="warning"
        message={t('priceUnavailable')}
        action={{ label: t('actions.retry'), onPress: () => prices.refetch() }}
      />
    );
  }
  return (
    <>
      <PurchaseNotice outcome={checkout.outcome} />
      <Button
        label={price ? t(labelKey, { price }) : t('loadingPrice')}
        isLoading={checkout.activeFlow === 'purchase'}
        disabled={
          !price ||
          !isOnline ||
          checkout.activeFlow === 'restore' ||
          UNSETTLED_OUTCOMES.includes(checkout.outcome)
        }
        onPress={handlePress}
      />
    </>
  );
}
