import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import {
  useCorrectImportMutation,
  useDeleteImportMutation,
  useGetImportQuery,
} from '../../../api/imports';
import {
  ConfirmSheet,
  IconButton,
  Notice,
  QueryState,
  Screen,
} from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { ReportEditor } from './ReportEditor';

/** Corrects or deletes a report that the member added, then goes back. */
export function SavedReportEditor({ reportId }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { showMessage } = useFlashMessage();
  const reportQuery = useGetImportQuery(reportId);
  const [correctImport, saveStatus] = useCorrectImportMutation();
  const [deleteImport, deleteStatus] = useDeleteImportMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isFinished = saveStatus.isSuccess || deleteStatus.isSuccess;

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function announceSuccess(request, message) {
    const { error } = await request;
    if (!error) {
      showMessage(message);
    }
  }

  if (!reportQuery.currentData) {
    return (
      <Screen title={t('review.correctionTitle')}>
        <QueryState query={reportQuery} />
      </Screen>
    );
  }

  return (
    <>
      <ReportEditor
        title={t('review.correctionTitle')}
        headerRight={
          <IconButton
            icon={Trash}
            label={t('reports.delete')}
            onPress={() => setIsConfirming(true)}
          />
        }
        draft={reportQuery.data}
        saveStatus={saveStatus}
        isFinished={isFinished}
        onSave={body =>
          announceSuccess(
            correctImport({ reportId, ...body }),
            t('review.corrected'),
          )
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming && !isFinished}
        title={t('reports.deleteTitle')}
        message={t('reports.deleteMessage')}
        confirmLabel={t('actions.delete')}
        isLoading={deleteStatus.isLoading}
        onConfirm={() =>
          announceSuccess(deleteImport(reportId), t('reports.deleted'))
        }
        onClose={() => setIsConfirming(false)}
      >
        {deleteStatus.error && (
          <Notice tone="danger" message={getErrorMessage(deleteStatus.error)} />
        )}
      </ConfirmSheet>
    </>
  );
}
