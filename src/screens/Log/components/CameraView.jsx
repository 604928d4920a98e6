import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { EmptyView } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useServices } from '../../../context/ServicesContext';

/** Requests the permission on mount, and checks it again on return from the system's settings. */
export function useCameraPermission() {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    permissions.requestCamera().then(setStatus);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        permissions.checkCamera().then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return status;
}

/** The camera with `children` over it, or `reason` and a link to settings if `permission` is denied. */
export function CameraView({ permission, reason, children, ...cameraProps }) {
  const { t } = useTranslation('log');
  const { tw } = useAppTheme();
  const { Camera, permissions } = useServices();

  if (permission === 'unavailable') {
    return <EmptyView icon={CameraOff} title={t('camera.unavailable')} />;
  }
  if (permission === 'denied') {
    return (
      <EmptyView
        icon={CameraOff}
        title={t('camera.denied')}
        message={reason}
        action={{
          label: t('camera.openSettings'),
          onPress: () => permissions.openSettings(),
        }}
      />
    );
  }
  return (
    <View style={tw`min-h-64 flex-1 overflow-hidden rounded-3xl bg-black`}>
      {permission === 'granted' && (
        <Camera style={tw`absolute inset-0`} {...cameraProps} />
      )}
      {children}
    </View>
  );
}
