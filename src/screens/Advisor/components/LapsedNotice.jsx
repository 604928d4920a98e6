import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

export function LapsedNotice() {
  const { t } = useTranslation('advisor');
  const navigation = useNavigation();
  return (
    <Notice
      icon={Lock}
      message={t('composer.lapsed')}
      action={{
        label: t('states.lapsedAction'),
        onPress: () => navigation.navigate('Membership'),
      }}
    />
  );
}
