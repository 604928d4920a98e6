import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteWearableLinkMutation } from '../../api/wearables';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { formatProviders } from './metrics';

/**
 * Handles the `ticket` or `error` parameter with which the browser returns from the provider.
 * Returns whether a ticket is being redeemed.
 */
export function useLinkCompletion() {
  const { t } = useTranslation('wearables');
  const { showMessage, showError } = useFlashMessage();
  const navigation = useNavigation();
  const { ticket, error: callbackError } = useRoute().params ?? {};
  const [completeLink, { isLoading }] = useCompleteWearableLinkMutation();
  // A ticket is single use, and an effect can run twice for the same parameters.
  const redeemedTicket = useRef(null);

  useEffect(() => {
    if (callbackError) {
      navigation.setParams({ error: undefined });
      showError({ code: callbackError });
    } else if (ticket && ticket !== redeemedTicket.current) {
      redeemedTicket.current = ticket;
      navigation.setParams({ ticket: undefined });
      completeLink(ticket)
        .unwrap()
        .then(
          link =>
            showMessage(
              t('connections.linked', {
                provider: formatProviders([link.provider]),
              }),
            ),
          showError,
        );
    }
  }, [
    callbackError,
    completeLink,
    navigation,
    showError,
    showMessage,
    t,
    ticket,
  ]);

  return isLoading;
}
