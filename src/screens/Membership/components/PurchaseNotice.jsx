import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

const APPEARANCES = {
  cancelled: { tone: 'primary' },
  nothingToRestore: { tone: 'primary' },
  pending: { tone: 'primary', icon: Clock },
};

/** Explains an `outcome` of `usePurchase`. */
export function PurchaseNotice({ outcome }) {
  const { t } = useTranslation('membership');
  if (!outcome) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t(`outcomes.${outcome}`)}
      {...APPEARANCES[outcome]}
    />
  );
}
