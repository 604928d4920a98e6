import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useGetStartersQuery } from '../../../api/advisor';
import { Chip, IconButton, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { fonts } from '../../../theme/tokens';

const MAX_QUESTION_LENGTH = 2000;
// Up to this length the server checks a message for an emergency before it refuses it.
const MAX_SCREENED_LENGTH = 10_000;

function AttachedMarker({ markerCode, onDetach }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const name = useGetStartersQuery(markerCode).currentData?.markerName;
  return name ? (
    <Chip
      role="button"
      icon={X}
      label={t('composer.attached', { name })}
      aria-label={t('composer.detach', { name })}
      style={tw`self-start`}
      onPress={onDetach}
    />
  ) : null;
}

export function Composer({
  text,
  isEnabled,
  placeholder,
  markerCode,
  onDetachMarker,
  onChangeText,
  onSend,
}) {
  const { t } = useTranslation('advisor');
  const { tw, colors, scheme } = useAppTheme();
  const question = text.trim();
  const excessLength = question.length - MAX_QUESTION_LENGTH;
  const canSend =
    isEnabled && question !== '' && question.length <= MAX_SCREENED_LENGTH;

  return (
    <>
      {markerCode && (
        <AttachedMarker markerCode={markerCode} onDetach={onDetachMarker} />
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <TextInput
          multiline
          value={text}
          editable={isEnabled}
          aria-label={t('composer.label')}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onChangeText={onChangeText}
          style={[
            tw`max-h-32 min-h-11 flex-1 rounded-[22px] bg-background px-4 py-3 text-[16px] leading-5 text-text`,
            { fontFamily: fonts.regular },
          ]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger">
          {t('composer.tooLong', { count: excessLength })}
        </Text>
      )}
    </>
  );
}
