import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { useUnlinkWearableMutation } from '../../../api/wearables';
import { ConfirmSheet, Notice } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { formatProviders } from '../metrics';

export function UnlinkSheet({ provider, onClose }) {
  const { t } = useTranslation('wearables');
  const { showToast } = useToast();
  const [unlinkWearable, { isLoading, error }] = useUnlinkWearableMutation();
  const names = { provider: formatProviders([provider]) };

  async function handleConfirm() {
    const result = await unlinkWearable(provider);
    if (!result.error) {
      onClose();
      showToast(t('connections.unlinked', names));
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
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </ConfirmSheet>
  );
}
