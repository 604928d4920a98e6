import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

export function ClinicianNote({ note }) {
  const { t } = useTranslation('advisor');
  return note ? (
    <Notice
      tone="clinician"
      icon={MessageSquareText}
      title={t('answer.note')}
      message={note}
    />
  ) : null;
}
