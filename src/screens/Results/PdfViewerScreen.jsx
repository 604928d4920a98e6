import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadFileMutation } from '../../api/files';
import {
  EmptyView,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../store/connection';

/** Downloads and shows the PDF at the API route `route.params.path`. */
export function PdfViewerScreen({ route }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const { files, PdfView } = useServices();
  const { showError } = useFlashMessage();
  const isOnline = useIsOnline();
  const { path, title = t('pdf.title') } = route.params;
  const [downloadFile, download] = useDownloadFileMutation();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const file = download.data;

  const startDownload = useCallback(
    () => downloadFile({ path, fileName: `${title}.pdf` }),
    [downloadFile, path, title],
  );
  const needsDownload = isOnline && !file;
  useEffect(() => {
    if (needsDownload) {
      startDownload();
    }
  }, [startDownload, needsDownload]);

  const shareAction = {
    label: t('pdf.share'),
    onPress: () => files.shareFile(file).catch(showError),
  };

  return (
    <Screen
      title={title}
      scrolls={false}
      headerRight={file && <IconButton icon={Share} {...shareAction} />}
    >
      <QueryState
        query={{ ...download, currentData: file, refetch: startDownload }}
        skeleton={<Skeleton height={480} />}
        isEmpty={() => isUnreadable}
        empty={
          <EmptyView
            icon={FileX}
            tone="warning"
            title={t('pdf.unreadable')}
            message={t('pdf.unreadableMessage')}
            action={shareAction}
          />
        }
      >
        {({ uri }) => (
          <PdfView
            uri={uri}
            label={title}
            onError={() => setIsUnreadable(true)}
            style={tw`-mx-4 flex-1 bg-background`}
          />
        )}
      </QueryState>
    </Screen>
  );
}
