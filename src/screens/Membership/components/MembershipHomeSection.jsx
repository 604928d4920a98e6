import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/account';
import { ListCard, ListRow } from '../../../components';

const APPEARANCES_BY_STATUS = {
  grace: { icon: CreditCard, tone: 'warning' },
  expired: { icon: Lock, tone: 'neutral' },
};

/** Tells a member whose payment failed, or whose membership ended, before a feature refuses them. */
export function MembershipHomeSection() {
  const { t } = useTranslation('membership');
  const navigation = useNavigation();
  const { status } = useAccount().membership;
  if (!APPEARANCES_BY_STATUS[status]) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        {...APPEARANCES_BY_STATUS[status]}
        title={t(`plan.${status}.title`)}
        subtitle={t(`plan.${status}.homeMessage`)}
        onPress={() => navigation.navigate('Membership')}
      />
    </ListCard>
  );
}
