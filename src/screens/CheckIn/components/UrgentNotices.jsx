import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

function useUrgentHelpAction() {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  return {
    icon: Phone,
    label: t('urgent.call'),
    onPress: () => navigation.navigate('UrgentHelp'),
  };
}

/** The server's fixed message for symptoms that it classified as an emergency. */
export function UrgentSymptomsNotice({ message }) {
  const { t } = useTranslation('checkIn');
  const action = useUrgentHelpAction();
  return (
    <Notice
      tone="danger"
      icon={Siren}
      title={t('urgent.title')}
      message={message}
      action={{ ...action, variant: 'danger' }}
    />
  );
}

/** Shown while the server cannot classify the symptoms. */
export function UrgentCareNotice() {
  const { t } = useTranslation('checkIn');
  const action = useUrgentHelpAction();
  return (
    <Notice tone="warning" message={t('urgent.unscreened')} action={action} />
  );
}
