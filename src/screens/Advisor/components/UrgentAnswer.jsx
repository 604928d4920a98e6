import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { Bubble } from './Bubble';

export function UrgentAnswer({ text }) {
  const { t } = useTranslation('advisor');
  const { tw, colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Bubble role="alert" style={tw`border-danger bg-dangerTint`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Siren size={22} color={colors.danger} />
        <Text variant="heading" color="danger" style={tw`flex-1`}>
          {t('answer.urgent')}
        </Text>
      </View>
      <Text selectable>{text}</Text>
      <Button
        variant="danger"
        icon={Phone}
        label={t('answer.callForHelp')}
        onPress={() => navigation.navigate('UrgentHelp')}
      />
    </Bubble>
  );
}
