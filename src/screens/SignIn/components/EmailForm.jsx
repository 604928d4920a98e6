import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useRequestCodeMutation } from '../../../api/auth';
import { getErrorMessage } from '../../../api/errors';
import { Button, Notice, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { fonts } from '../../../theme/tokens';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailForm() {
  const { t } = useTranslation('signIn');
  const { tw, colors } = useAppTheme();
  const navigation = useNavigation();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: {
      validate: value => EMAIL_PATTERN.test(value.trim()) || t('email.invalid'),
    },
  });

  const submitEmail = handleSubmit(async values => {
    const email = values.email.trim().toLowerCase();
    const { error } = await requestCode({ email });
    if (error) {
      setError('email', {
        message:
          error.status === 422 ? t('email.invalid') : getErrorMessage(error),
      });
    } else {
      navigation.navigate('VerifyCode', { email });
    }
  });

  return (
    <>
      <View style={tw`mb-2`}>
        <Text variant="caption" weight="medium" color="white">
          {t('email.label')}
        </Text>
        <TextInput
          ref={field.ref}
          aria-label={t('email.label')}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={submitEmail}
          placeholder={t('email.placeholder')}
          placeholderTextColor={colors.onHeroMuted}
          selectionColor={colors.rangeInside}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          inputMode="email"
          maxLength={254}
          maxFontSizeMultiplier={2}
          style={[
            tw`min-h-12 border-b border-onHeroMuted px-0`,
            { color: colors.white, fontFamily: fonts.regular, fontSize: 17 },
          ]}
        />
      </View>
      {fieldState.error && (
        <Notice tone="danger" message={fieldState.error.message} />
      )}
      <Button
        variant="onHero"
        label={t('email.action')}
        isLoading={isLoading}
        onPress={submitEmail}
      />
    </>
  );
}
