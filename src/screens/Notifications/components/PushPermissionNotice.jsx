import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Notice } from '../../../components';
import { useServices } from '../../../context/ServicesContext';

/** Shows while the phone blocks notifications: first with the system prompt, then with Settings. */
export function PushPermissionNotice({ message }) {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    const checkPermission = () => push.hasPermission().then(setHasPermission);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [push]);

  async function requestPermission() {
    setHasPermission(await push.requestPermission());
    setWasRequested(true);
  }

  if (hasPermission) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      title={t('permission.title')}
      message={
        wasRequested
          ? t('permission.denied')
          : (message ?? t('permission.message'))
      }
      action={
        wasRequested
          ? { label: t('permission.openSettings'), onPress: push.openSettings }
          : { label: t('permission.request'), onPress: requestPermission }
      }
    />
  );
}
