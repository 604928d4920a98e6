import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useRequestExportMutation } from '../../../api/exports';
import { useDownloadFileMutation } from '../../../api/files';
import { Button } from '../../../components';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useServices } from '../../../context/ServicesContext';
import { useIsOnline } from '../../../store/connection';
import { toDateString } from '../../../utils/dates';

/** `query` is the export overview, with data. */
export function ExportActions({ query }) {
  const { t } = useTranslation('account');
  const { files } = useServices();
  const { showError } = useFlashMessage();
  const isOnline = useIsOnline();
  const [requestExport, request] = useRequestExportMutation();
  const [downloadFile, download] = useDownloadFileMutation();
  const { latest } = query.data;

  async function shareExport() {
    const { data: file, error } = await downloadFile({
      path: `/export/${latest.id}/file`,
      fileName: `markwell-export-${toDateString(latest.createdAt)}.zip`,
    });
    if (file) {
      await files.shareFile(file).catch(showError);
    } else if (error.status === 410) {
      // The refetched status shows the expiry notice.
      query.refetch();
    } else {
      showError(error);
    }
  }

  const requestProps = {
    isLoading: request.isLoading,
    disabled: !isOnline || download.isLoading,
    onPress: () => requestExport().unwrap().catch(showError),
  };

  if (latest?.status !== 'ready') {
    return (
      <Button icon={Download} label={t('export.request')} {...requestProps} />
    );
  }
  return (
    <>
      <Button
        icon={Share}
        label={t(download.isLoading ? 'export.downloading' : 'export.share')}
        isLoading={download.isLoading}
        disabled={!isOnline}
        onPress={shareExport}
      />
      <Button
        variant="link"
        size="small"
        label={t('export.requestAgain')}
        {...requestProps}
      />
    </>
  );
}
