import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Screen, Text } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { CameraView, useCameraPermission } from '../Log/components/CameraView';

const CODE_URL_PATTERN = /^markwell:\/\/checkin\/([\w-]+)\/?$/i;

export function ScanKeychainScreen({ navigation }) {
  const { t } = useTranslation('checkIn');
  const { tw } = useAppTheme();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasReadCode = useRef(false);

  // The camera reports a code repeatedly for as long as it is in view.
  function handleReadCode(text) {
    if (!hasReadCode.current) {
      hasReadCode.current = true;
      const codeId = CODE_URL_PATTERN.exec(text.trim())?.[1];
      navigation.replace('KeychainLink', { codeId });
    }
  }

  return (
    <Screen
      title={t('scan.title')}
      offlineMessage={t('offline')}
      headerRight={
        permission === 'granted' && (
          <IconButton
            icon={Flashlight}
            variant={isTorchOn ? 'primary' : 'outline'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t('scan.skip')}
            onPress={() => navigation.popTo('CheckIn')}
          />
          <Button
            variant="link"
            size="small"
            label={t('scan.getCode')}
            onPress={() => navigation.replace('KeychainCode')}
          />
        </>
      }
    >
      <CameraView
        permission={permission}
        reason={t('scan.cameraReason')}
        isTorchOn={isTorchOn}
        onReadCode={handleReadCode}
      >
        <View
          style={[
            tw`flex-1 items-center justify-center gap-5 px-6 pb-4 pt-20`,
            { pointerEvents: 'none' },
          ]}
        >
          <View style={tw`h-48 w-48 rounded-3xl border-4 border-white`} />
          <View style={tw`rounded-2xl bg-black/70 px-4 py-2`}>
            <Text variant="label" color="white" style={tw`text-center`}>
              {t('scan.hint')}
            </Text>
          </View>
        </View>
      </CameraView>
    </Screen>
  );
}
