import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useGetImportsQuery } from '../../api/imports';
import {
  EmptyView,
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  ScreenList,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatLongDate, formatMonthYear } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

function formatDateSpan({ firstCollectedOn, lastCollectedOn, createdAt }) {
  return firstCollectedOn === lastCollectedOn
    ? formatLongDate(firstCollectedOn ?? createdAt)
    : `${formatMonthYear(firstCollectedOn)} – ${formatMonthYear(lastCollectedOn)}`;
}

function ReportCard({ report, onPress }) {
  const { t } = useTranslation('imports');
  const isManual = report.source === 'manual';
  const summary = joinDetails(
    t(`reports.sources.${report.source}`),
    t('reports.count', { count: report.resultCount }),
  );
  const origin = report.labName ?? report.fileName;

  return (
    <ListCard>
      <ListRow
        icon={isManual ? PencilLine : FileText}
        tone={isManual ? 'success' : 'primary'}
        title={formatDateSpan(report)}
        subtitle={origin ? `${summary}\n${origin}` : summary}
        onPress={onPress}
      />
    </ListCard>
  );
}

export function ImportedReportsScreen({ navigation }) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  const reportsQuery = useGetImportsQuery();
  const addAction = {
    label: t('start.title'),
    onPress: () =>
      navigation.navigate('ImportResults', undefined, { pop: true }),
  };

  return (
    <Screen
      scrolls={false}
      title={t('reports.title')}
      headerRight={<IconButton icon={Plus} {...addAction} />}
    >
      <QueryState
        query={reportsQuery}

        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyView
            icon={Files}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
            action={addAction}
          />
        }
      >
        {({ items }) => (
          <ScreenList
            data={items}
            onRefresh={reportsQuery.refetch}
            contentContainerStyle={tw`gap-3`}
            renderItem={({ item }) => (
              <ReportCard
                report={item}
                onPress={() =>
                  navigation.navigate('ImportReview', { reportId: item.id })
                }
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
