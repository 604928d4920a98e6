import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

/** Shown while the server cannot classify the symptoms. */
export function UrgentCareNotice() {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('unscreened')}
      action={{
        icon: Phone,
        label: t('urgent.call'),
        onPress: () => navigation.navigate('UrgentHelp'),
      }}
    />
  );
}
