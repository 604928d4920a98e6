import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { AnswerMarkdown } from './AnswerMarkdown';
import { Bubble } from './Bubble';
import { Citations } from './Citations';
import { ClinicianNote } from './ClinicianNote';
import { Reasoning } from './Reasoning';

export function CompleteAnswer({ message }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const { generator, reviewStatus } = message;
  const isByClinician = generator === 'clinician';

  return (
    <Bubble aria-live="polite">
      {(isByClinician || reviewStatus !== 'none') && (
        <Badge
          icon={Stethoscope}
          tone="clinician"
          label={t(`answer.${isByClinician ? generator : reviewStatus}`)}
          style={tw`self-start`}
        />
      )}
      {isByClinician ? (
        <Text selectable>{message.text}</Text>
      ) : (
        <AnswerMarkdown text={message.text} />
      )}
      <ClinicianNote note={message.clinicianNote} />
      {message.citations.length > 0 && (
        <Citations citations={message.citations} />
      )}
      {message.reasoning ? (
        <Reasoning steps={message.reasoning.split('\n')} />
      ) : null}
      {!isByClinician && (
        <Text variant="small" weight="regular" color="muted">
          {t(`answer.${generator}`)}
        </Text>
      )}
    </Bubble>
  );
}
