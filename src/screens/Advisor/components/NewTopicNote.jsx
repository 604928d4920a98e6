import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createId } from 'uuid';
import { Chip, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** Shown under the emergency, crisis and critical-result texts, so it must not cast doubt on them. */
export function NewTopicNote() {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`items-start gap-2`}>
      <Text variant="caption" color="muted">
        {t('answer.newTopic')}
      </Text>
      <Chip
        role="button"
        icon={SquarePen}
        label={t('answer.askAgain')}
        onPress={() => navigation.replaceParams({ resetKey: createId() })}
      />
    </View>
  );
}
