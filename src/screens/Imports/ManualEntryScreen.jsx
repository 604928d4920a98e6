import { useTranslation } from 'react-i18next';
import { NewReportEditor } from './components/NewReportEditor';

const BLANK_DRAFT = { rows: [] };

export function ManualEntryScreen() {
  const { t } = useTranslation('imports');
  return (
    <NewReportEditor title={t('review.manualTitle')} draft={BLANK_DRAFT} />
  );
}
