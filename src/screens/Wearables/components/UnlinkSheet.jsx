import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { useUnlinkWearableMutation } from '../../../api/wearables';
import { ConfirmSheet, Notice } from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { formatProviders } from '../metrics';

export function UnlinkSheet({ provider, onClose }) {
  const { t } = useTranslation('wearables');
  const { showMessage } = useFlashMessage();
  const [unlinkWearable, { isLoading, error }] = useUnlinkWearableMutation();
  const names = { provider: formatProviders([provider]) };

  async function confirmUnlink() {
    const result = await unlinkWearable(provider);
    if (!result.error) {
      onClose();
      showMessage(t('connections.unlinked', names));
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('unlinkSheet.title', names)}
      message={t('unlinkSheet.message', names)}
      confirmLabel={t('unlinkSheet.confirm')}
      isLoading={isLoading}
      onConfirm={confirmUnlink}
      onClose={onClose}
    >
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </ConfirmSheet>
  );
}
