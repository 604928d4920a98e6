import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useGetStartersQuery } from '../../../api/advisor';
import { Chip, DiscardGuard, IconButton, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { fonts } from '../../../theme/tokens';

const MAX_QUESTION_LENGTH = 2000;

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
  isEnabled,
  placeholder,
  markerCode,
  onDetachMarker,
  onSend,
}) {
  const { t } = useTranslation('advisor');
  const { tw, colors, scheme } = useAppTheme();
  const [text, setText] = useState('');
  const question = text.trim();
  const excessLength = question.length - MAX_QUESTION_LENGTH;

  function sendText() {
    onSend(question);
    setText('');
  }

  return (
    <>
      <DiscardGuard isActive={question !== ''} />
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
          onChangeText={setText}
          style={[
            tw`max-h-32 min-h-11 flex-1 rounded-[22px] bg-background px-4 py-3 text-[16px] leading-5 text-text`,
            { fontFamily: fonts.regular },
          ]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('composer.send')}
          disabled={!isEnabled || question === '' || excessLength > 0}
          onPress={sendText}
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
