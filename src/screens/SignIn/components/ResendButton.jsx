import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../../api/auth';
import { Button, Text } from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';

const COOLDOWN_SECONDS = 30;

export function ResendButton({ email, onResent }) {
  const { t } = useTranslation('signIn');
  const { showMessage, showError } = useFlashMessage();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [seconds, setSeconds] = useState(COOLDOWN_SECONDS);
  const isCoolingDown = seconds > 0;

  useEffect(() => {
    if (!isCoolingDown) {
      return undefined;
    }
    const timer = setInterval(() => setSeconds(previous => previous - 1), 1000);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  async function resendCode() {
    const { error } = await requestCode({ email });
    if (error) {
      showError(error);
      return;
    }
    setSeconds(COOLDOWN_SECONDS);
    showMessage(t('code.resent'));
    onResent();
  }

  if (isCoolingDown) {
    return (
      <Text color="muted" style={{ paddingVertical: 12, textAlign: 'center' }}>
        {t('code.resendCountdown', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      size="small"
      label={t('code.resend')}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}
