import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';

export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const { tw, colors } = useAppTheme();
  return (
    <View
      role="alert"
      style={tw`mb-2 flex-row items-center gap-2 bg-inverse px-4 py-2`}
    >
      <WifiOff size={16} color={colors.white} />
      <Text variant="caption" color="white" style={tw`flex-1`}>
        {message ?? t('states.offlineBanner')}
      </Text>
    </View>
  );
}
