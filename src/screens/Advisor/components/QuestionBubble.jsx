import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

export const QuestionBubble = memo(function QuestionBubble({ message }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  return (
    <View
      style={tw`max-w-[86%] self-end rounded-[18px] rounded-br-md bg-action px-4 py-2.5`}
    >
      {message.asksClinician && (
        <Text variant="small" color="white">
          {t('answer.forClinician')}
        </Text>
      )}
      <Text selectable color="white">
        {message.text}
      </Text>
    </View>
  );
});
