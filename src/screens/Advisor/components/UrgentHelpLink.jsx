import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

export function UrgentHelpLink() {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      style={tw`-my-2 min-h-11 justify-center`}
      onPress={() => navigation.navigate('UrgentHelp')}
    >
      <Text
        variant="small"
        weight="regular"
        color="muted"
        style={tw`text-center`}
      >
        {`${t('composer.disclaimer')} `}
        <Text variant="small" color="danger">
          {t('urgent.link')}
        </Text>
      </Text>
    </Touchable>
  );
}
