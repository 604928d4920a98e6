import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { Button, UrgentCard } from '../../../components';
import { isTooLongError, isUndelivered } from '../messages';
import { useStreamedText } from '../useStreamedText';
import { AnswerMarkdown } from './AnswerMarkdown';
import { Bubble, StatusBubble } from './Bubble';
import { ClinicianNote } from './ClinicianNote';
import { CompleteAnswer } from './CompleteAnswer';
import { Suggestions } from './Suggestions';

function getFailureMessage(t, error, canRetry) {
  if (error?.code === 'membership_lapsed') {
    return t('answer.lapsedMessage');
  }
  if (error?.code === 'network_error' && !canRetry) {
    return t('answer.waitingMessage');
  }
  return error ? getErrorMessage(error) : t('answer.failedMessage');
}

function FailedAnswer({ answer, onRetry }) {
  const { t } = useTranslation('advisor');
  const isRefused = answer.status === 'unsent' && !isUndelivered(answer);
  return (
    <StatusBubble
      icon={CloudAlert}
      tone="warning"
      title={t(isRefused ? 'answer.refused' : 'answer.failed')}
      message={getFailureMessage(t, answer.error, Boolean(onRetry))}
    >
      {onRetry && (
        <Button
          variant="secondary"
          size="small"
          label={t('actions.retry')}
          onPress={onRetry}
        />
      )}
    </StatusBubble>
  );
}

/**
 * Subscribes to its own deltas, so that streaming re-renders no other bubble.
 * `onSend` is undefined while nothing can be sent.
 */
export const AnswerBubble = memo(function AnswerBubble({
  message,
  question,
  socket,
  isLatest,
  onSend,
}) {
  const { t } = useTranslation('advisor');
  const { status, reviewStatus } = message;
  const stream = useStreamedText(socket, message);
  const canResend = Boolean(onSend && question);

  if (stream.isRevealing || (status === 'pending' && stream.text)) {
    return (
      <Bubble aria-busy>
        <AnswerMarkdown text={stream.text} />
      </Bubble>
    );
  }
  if (status === 'pending') {
    return <StatusBubble icon={Sparkles} title={t('answer.progress')} />;
  }
  if (status === 'urgent') {
    return <UrgentCard message={message.text} />;
  }
  if (status === 'failed' || status === 'unsent') {
    return (
      <FailedAnswer
        answer={message}
        onRetry={
          canResend &&
          !isTooLongError(message.error) &&
          (() => onSend(question))
        }
      />
    );
  }
  if (reviewStatus === 'held' || reviewStatus === 'rejected') {
    return (
      <StatusBubble
        icon={Stethoscope}
        tone="clinician"
        title={t(`answer.${reviewStatus}`)}
        message={t(`answer.${reviewStatus}Message`)}
      >
        <ClinicianNote note={message.clinicianNote} />
      </StatusBubble>
    );
  }
  return (
    <>
      <CompleteAnswer message={message} />
      {isLatest && canResend && (
        <Suggestions answer={message} question={question} onSend={onSend} />
      )}
    </>
  );
});
