import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** What the member can send next with one tap. */
export function Suggestions({ answer, question, onSend }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  if (answer.suggestedQuestions.length === 0 && !answer.offersClinician) {
    return null;
  }
  return (
    <View style={tw`mt-3 flex-row flex-wrap gap-2`}>
      {answer.suggestedQuestions.map(text => (
        <Chip
          key={text}
          role="button"
          label={text}
          onPress={() => onSend({ text })}
        />
      ))}
      {answer.offersClinician && (
        <Chip
          role="button"
          icon={Stethoscope}
          label={t('answer.askClinician')}
          onPress={() =>
            onSend({
              text: question.text,
              markerCode: question.markerCode,
              asksClinician: true,
            })
          }
        />
      )}
    </View>
  );
}
