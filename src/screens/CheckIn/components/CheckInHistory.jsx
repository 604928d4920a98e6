import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { loadNextPage } from '../../../api/pagination';
import {
  Button,
  ListCard,
  ListRow,
  QueryState,
  SectionHeader,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useIsOnline } from '../../../store/connection';
import { formatRelativeDay } from '../../../utils/dates';
import { RejectionNotice, SyncBadge } from '../../Log/components/SyncStatus';
import { RATINGS } from '../ratings';

const ROW_COUNT_STEP = 7;

function RatingMarks({ checkIn }) {
  const { t } = useTranslation('checkIn');
  const { tw, colors } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('summary', checkIn)}
      style={tw`flex-row gap-3`}
    >
      {RATINGS.map(({ name, icon: Icon, tone }) => (
        <View key={name} style={tw`flex-row items-center gap-1`}>
          <Icon size={15} color={colors[tone]} />
          <Text variant="label" style={tw`min-w-2.5`}>
            {checkIn[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

function HistoryRow({ checkIn }) {
  const { tw } = useAppTheme();
  const { date, symptoms, outboxItem } = checkIn;
  return (
    <View>
      <ListRow
        title={formatRelativeDay(date)}
        subtitle={symptoms.join(', ')}
        trailing={
          <View style={tw`items-end gap-1`}>
            <RatingMarks checkIn={checkIn} />
            {outboxItem && <SyncBadge item={outboxItem} />}
          </View>
        }
      />
      <RejectionNotice item={outboxItem} style={tw`mb-3`} />
    </View>
  );
}

export function CheckInHistory({ query, checkIns }) {
  const { t } = useTranslation('checkIn');
  const isOnline = useIsOnline();
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const rows = checkIns.filter(
    (checkIn, index) => index < rowCount || checkIn.outboxItem,
  );

  function showMoreRows() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP >= checkIns.length) {
      loadNextPage(query);
    }
  }

  if (checkIns.length === 0) {
    return isOnline && !query.data ? <QueryState query={query} /> : null;
  }
  return (
    <>
      <SectionHeader variant="overline" title={t('history')} />
      <ListCard>
        {rows.map(checkIn => (
          <HistoryRow key={checkIn.date} checkIn={checkIn} />
        ))}
      </ListCard>
      {(rowCount < checkIns.length || query.hasNextPage) && (
        <Button
          variant="link"
          size="small"
          label={t('showMore')}
          onPress={showMoreRows}
        />
      )}
    </>
  );
}
