import ChartLine from 'lucide-react-native/icons/chart-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { useStartWearableAuthorizationMutation } from '../../../api/wearables';
import { ConfirmSheet, ListRow, Notice } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { formatProviders } from '../metrics';

const TERMS = [
  { key: 'read', icon: ChartLine, tone: 'primary' },
  { key: 'clinician', icon: Stethoscope, tone: 'clinician' },
  { key: 'control', icon: ShieldCheck, tone: 'success' },
];

/** Asks for consent, then opens the provider's own consent page in the browser. */
export function ConsentSheet({ provider, onClose }) {
  const { t } = useTranslation('wearables');
  const { browser } = useServices();
  const [startAuthorization, { isLoading }] =
    useStartWearableAuthorizationMutation();
  const [errorMessage, setErrorMessage] = useState(null);
  const names = { provider: formatProviders([provider]) };

  async function startLinking() {
    const { data, error } = await startAuthorization({
      provider,
      returnUrl: browser.createAppUrl('connections'),
      clinicianConsent: true,
    });
    if (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    try {
      await browser.openUrl(data.authorizationUrl);
      onClose();
    } catch {
      setErrorMessage(t('connections.browserError'));
    }
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('consent.title', names)}
      confirmLabel={t('consent.confirm')}
      isLoading={isLoading}
      onConfirm={startLinking}
      onClose={onClose}
    >
      <View>
        {TERMS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`consent.${key}Title`)}
            subtitle={t(`consent.${key}Message`, names)}
          />
        ))}
      </View>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </ConfirmSheet>
  );
}
