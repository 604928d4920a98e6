import MailCheck from 'lucide-react-native/icons/mail-check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';
import { useDispatch } from 'react-redux';
import { useVerifyCodeMutation } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button, IconTile, Notice, PageTitle, Screen } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { signedIn } from '../../store/session';
import { textVariants } from '../../theme/tokens';
import { ResendButton } from './components/ResendButton';

const CODE_LENGTH = 6;

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const { tw, colors } = useAppTheme();
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [verifyCode, verification] = useVerifyCodeMutation();

  function clearCode() {
    inputRef.current?.clear();
    setCode('');
  }

  async function submitCode(enteredCode) {
    const { data: session, error } = await verifyCode({
      email,
      code: enteredCode,
    });
    if (session) {
      dispatch(signedIn(session));
    } else if (error.status === 422) {
      clearCode();
    }
  }

  function handleResent() {
    verification.reset();
    clearCode();
  }

  return (
    <Screen
      offlineMessage={t('errors.network_error')}
      footer={
        <Button
          label={t('code.action')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isLoading}
          onPress={() => submitCode(code)}
        />
      }
    >
      <IconTile icon={MailCheck} tone="success" size={56} />
      <PageTitle
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        hideStick
        focusColor={colors.primary}
        onTextChange={setCode}
        onFilled={submitCode}
        textInputProps={{ 'aria-label': t('code.label') }}
        theme={{
          containerStyle: tw`my-2 gap-2`,
          pinCodeContainerStyle: tw`h-14 w-auto flex-1 rounded-xl border-border bg-card`,
          focusedPinCodeContainerStyle: tw`border-2`,
          pinCodeTextStyle: { ...textVariants.title, color: colors.text },
        }}
      />
      {verification.isError && (
        <Notice tone="danger" message={getErrorMessage(verification.error)} />
      )}
      <ResendButton email={email} onResent={handleResent} />
    </Screen>
  );
}
