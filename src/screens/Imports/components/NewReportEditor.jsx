import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveImportMutation } from '../../../api/imports';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { openRoute } from '../../../navigation/openRoute';
import { ReportEditor } from './ReportEditor';

/** Saves `draft` as a new report, then opens Results. */
export function NewReportEditor({ draft, ...editorProps }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { showMessage } = useFlashMessage();
  const [saveImport, saveStatus] = useSaveImportMutation();
  const { contentHash, fileName } = draft;

  // An effect runs after the discard guard is released, so that leaving asks no question.
  useEffect(() => {
    if (saveStatus.isSuccess) {
      navigation.popToTop();
      openRoute('Results');
    }
  }, [saveStatus.isSuccess, navigation]);

  async function saveReport(body) {
    const { data } = await saveImport({ ...body, contentHash, fileName });
    if (data) {
      showMessage(t('review.saved', { count: data.resultCount }));
    }
  }

  return (
    <ReportEditor
      {...editorProps}
      draft={draft}
      saveStatus={saveStatus}
      isFinished={saveStatus.isSuccess}
      onSave={saveReport}
    />
  );
}
