import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/account';
import { useGetMembershipQuery } from '../../../api/membership';
import { Notice } from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { openSubscriptionSettings } from '../../Membership/subscriptionSettings';

/** Says what deletion does to the store subscription. The server cannot cancel an Apple renewal. */
export function RenewalNotice() {
  const { t } = useTranslation('account');
  const { showError } = useFlashMessage();
  const { status } = useAccount().membership;
  const store = useGetMembershipQuery().data?.store;

  // An expired subscription can still renew, while the store retries a failed payment.
  if (status === 'none' || status === 'cancelled') {
    return null;
  }
  if (store === 'google') {
    return <Notice icon={CreditCard} message={t('deletion.googleRenewal')} />;
  }
  // The warning also shows while the store is unknown, so a failed request cannot hide it.
  const isRenewalCertain = store === 'apple' && status !== 'expired';
  const textKey = isRenewalCertain ? 'appleRenewal' : 'possibleRenewal';
  return (
    <Notice
      tone="warning"
      title={t(`deletion.${textKey}.title`)}
      message={t(`deletion.${textKey}.message`)}
      action={{
        label: t('deletion.openSubscriptions'),
        onPress: () => openSubscriptionSettings('apple').catch(showError),
      }}
    />
  );
}
