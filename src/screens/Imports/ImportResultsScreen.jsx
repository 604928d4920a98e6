import FileUp from 'lucide-react-native/icons/file-up';
import Files from 'lucide-react-native/icons/files';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useCreateImportDraftMutation } from '../../api/imports';
import {
  Footnote,
  HeroCard,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../store/connection';
import { TrendIllustration } from './components/TrendIllustration';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** `outcome` is `{ fileName }` while reading, then `{ error }`, `{ reportId }` or empty. */
function useFileImport(onDraft) {
  const { documentPicker } = useServices();
  const [createDraft] = useCreateImportDraftMutation();
  const [outcome, setOutcome] = useState({});

  async function readFile(file) {
    if (file.size > MAX_FILE_BYTES) {
      setOutcome({ error: { code: 'file_too_large' } });
      return;
    }
    setOutcome({ fileName: file.name });
    const { data: draft, error } = await createDraft(file);
    setOutcome({ error, reportId: draft?.reportId });
    if (draft && !draft.reportId) {
      onDraft(draft);
    }
  }

  function chooseFile() {
    documentPicker.pickFile().then(
      file => file && readFile(file),
      () => setOutcome({ error: { code: 'picker_failed' } }),
    );
  }

  return { outcome, chooseFile };
}

export function ImportResultsScreen({ navigation }) {
  const { t } = useTranslation('imports');
  const { tw, colors } = useAppTheme();
  const isOnline = useIsOnline();
  const { outcome, chooseFile } = useFileImport(
    draft =>
      navigation.isFocused() && navigation.navigate('ImportReview', { draft }),
  );
  const openManualEntry = () => navigation.navigate('ManualEntry');

  return (
    <Screen title={t('start.title')} offlineMessage={t('start.offline')}>
      {outcome.error && (
        <Notice
          tone="warning"
          title={t('start.failedTitle')}
          message={getErrorMessage(outcome.error)}
          action={{ label: t('start.enterInstead'), onPress: openManualEntry }}
        />
      )}
      {outcome.reportId && (
        <Notice
          title={t('start.duplicateTitle')}
          message={t('start.duplicateMessage')}
          action={{
            label: t('start.openReport'),
            onPress: () =>
              navigation.navigate('ImportReview', {
                reportId: outcome.reportId,
              }),
          }}
        />
      )}
      {!outcome.error && !outcome.reportId && (
        <HeroCard style={tw`gap-1`}>
          <TrendIllustration />
          <Text role="heading" variant="subtitle" color="white">
            {t('start.heroTitle')}
          </Text>
          <Text color="white">{t('start.heroMessage')}</Text>
        </HeroCard>
      )}
      <ListCard>
        {outcome.fileName ? (
          <ListRow
            role="status"
            icon={FileUp}
            title={t('start.reading')}
            subtitle={outcome.fileName}
            trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
          />
        ) : (
          <ListRow
            icon={FileUp}
            title={t('start.chooseFile')}
            subtitle={t('start.chooseFileDetail')}
            disabled={!isOnline}
            onPress={chooseFile}
          />
        )}
        <ListRow
          icon={PencilLine}
          tone="success"
          title={t('start.enterByHand')}
          subtitle={t('start.enterByHandDetail')}
          onPress={openManualEntry}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Files}
          tone="neutral"
          title={t('reports.title')}
          subtitle={t('start.reportsDetail')}
          onPress={() => navigation.navigate('ImportedReports')}
        />
      </ListCard>
      <Footnote icon={ShieldCheck}>{t('start.limits')}</Footnote>
    </Screen>
  );
}
