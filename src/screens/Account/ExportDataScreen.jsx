import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sheet from 'lucide-react-native/icons/sheet';
import { useTranslation } from 'react-i18next';
import { useGetExportOverviewQuery } from '../../api/exports';
import {
  Footnote,
  ListCard,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../components';
import { ExportActions } from './components/ExportActions';
import { ExportHero } from './components/ExportHero';

const POLL_INTERVAL_MS = 3000;

const CONTENTS = [
  { id: 'tables', icon: Sheet, tone: 'success' },
  { id: 'reports', icon: FileText, tone: 'primary' },
  { id: 'record', icon: HeartPulse, tone: 'clinician' },
  { id: 'photos', icon: Camera, tone: 'neutral' },
];

/** Polls while an export is pending, because a failure sends no notification. */
function useExportOverview() {
  const query = useGetExportOverviewQuery();
  const isPending = query.data?.latest?.status === 'pending';
  useGetExportOverviewQuery(undefined, {
    skip: !isPending,
    pollingInterval: POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return { query, isPending };
}

export function ExportDataScreen() {
  const { t } = useTranslation('account');
  const { query, isPending } = useExportOverview();

  return (
    <Screen
      title={t('export.title')}
      offlineMessage={t('export.offline')}
      onRefresh={query.refetch}
      footer={query.data && !isPending && <ExportActions query={query} />}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={176} />
            <Skeleton height={300} />
          </>
        }
      >
        {({ latest }) => (
          <>
            {latest?.status === 'failed' && (
              <Notice
                tone="warning"
                title={t('export.failed.title')}
                message={t('export.failed.message')}
              />
            )}
            {latest?.status === 'expired' && (
              <Notice
                icon={Clock}
                title={t('export.expired.title')}
                message={t('export.expired.message')}
              />
            )}
            <ExportHero latest={latest} />
            <SectionHeader variant="overline" title={t('export.contents')} />
            <ListCard>
              {CONTENTS.map(({ id, icon, tone }) => (
                <ListRow
                  key={id}
                  icon={icon}
                  tone={tone}
                  title={t(`export.${id}.title`)}
                  subtitle={t(`export.${id}.message`)}
                />
              ))}
            </ListCard>
            <Footnote icon={LockOpen}>{t('export.privacy')}</Footnote>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
