import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Notice, Text } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { NewReportEditor } from './components/NewReportEditor';
import { SavedReportEditor } from './components/SavedReportEditor';

function FileSummary({ draft }) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  return (
    <>
      <Card style={tw`pt-1`}>
        <ListRow
          icon={FileText}
          title={t('review.found', { count: draft.rows.length })}
          subtitle={draft.fileName}
        />
        <Text variant="caption" color="muted">
          {t('review.instructions')}
        </Text>
      </Card>
      {draft.hasOtherDateOfBirth && (
        <Notice
          tone="warning"
          title={t('review.otherBirthDateTitle')}
          message={t('review.otherBirthDate')}
        />
      )}
      {draft.scannedPageNumbers.length > 0 && (
        <Notice
          tone="warning"
          title={t('review.scannedPagesTitle', {
            count: draft.scannedPageNumbers.length,
            pages: draft.scannedPageNumbers.join(', '),
          })}
          message={t('review.scannedPages')}
        />
      )}
    </>
  );
}

/** Reviews the `draft` of a file before saving, or corrects the saved report `reportId`. */
export function ImportReviewScreen({ route }) {
  const { t } = useTranslation('imports');
  const { draft, reportId } = route.params;
  if (reportId) {
    return <SavedReportEditor key={reportId} reportId={reportId} />;
  }
  return (
    <NewReportEditor
      title={t('review.title')}
      intro={<FileSummary draft={draft} />}
      draft={draft}
    />
  );
}
