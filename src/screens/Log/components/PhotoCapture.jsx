import CameraIcon from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { Button, Notice, Screen } from '../../../components';
import { CameraView, useCameraPermission } from './CameraView';

/** A full-screen camera over the form. `onCapture` gets the URI of the uncompressed photo. */
export function PhotoCapture({ onCapture, onClose }) {
  const { t } = useTranslation('log');
  const permission = useCameraPermission();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('ready');

  function handlePress() {
    setStatus('capturing');
    cameraRef.current.capturePhoto().then(onCapture, () => setStatus('failed'));
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photo.take')}
      onRequestClose={onClose}
    >
      <Screen
        title={t('photo.title')}
        offlineMessage={t('offline')}
        onBack={onClose}
        footer={
          permission === 'granted' && (
            <Button
              icon={CameraIcon}
              label={t('photo.capture')}
              isLoading={status === 'capturing'}
              onPress={handlePress}
            />
          )
        }
      >
        {status === 'failed' && (
          <Notice tone="warning" message={t('photo.captureFailed')} />
        )}
        <CameraView
          ref={cameraRef}
          permission={permission}
          reason={t('photo.cameraReason')}
        />
      </Screen>
    </Modal>
  );
}
