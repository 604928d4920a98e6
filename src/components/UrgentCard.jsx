import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** The server's fixed urgent `message`, below `children`. `secondaryAction` holds the props of a `Button`. */
export function UrgentCard({ title, message, secondaryAction, children }) {
  const { t } = useTranslation();
  const { tw, colors } = useAppTheme();
  const navigation = useNavigation();

  return (
    <Card role="alert" style={tw`gap-3 border-danger bg-dangerTint`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Siren size={22} color={colors.danger} />
        <Text
          role="heading"
          variant="subtitle"
          color="danger"
          style={tw`flex-1`}
        >
          {title ?? t('urgent.title')}
        </Text>
      </View>
      {children}
      <Text selectable>{message}</Text>
      <View style={tw`gap-2`}>
        <Button
          variant="danger"
          icon={Phone}
          label={t('urgent.call')}
          onPress={() => navigation.navigate('UrgentHelp')}
        />
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </Card>
  );
}
