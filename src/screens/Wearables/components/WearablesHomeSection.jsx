import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatRelativeDay, formatTime, parseDate } from '../../../utils/dates';
import { formatProviders } from '../metrics';
import { useSyncPolling } from '../useSyncPolling';
import { MetricTile } from './MetricTile';

export function WearablesHomeSection({ home }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();
  const { links, latestValues } = home.wearables;
  useSyncPolling(links);
  if (latestValues.length === 0) {
    return <ConnectionsPrompt links={links} />;
  }

  const tiles = selectTiles(latestValues);
  const latestDate = findLatest(latestValues.map(latest => latest.date));
  const lastSyncAt = findLatest(links.map(link => link.lastSyncAt));
  // The sync time would suggest that an older day's values are today's.
  const isCurrent = lastSyncAt && isToday(parseDate(latestDate));
  const detail = t('home.syncDetail', {
    providers: formatProviders(tiles.flatMap(tile => tile.source ?? [])),
    time: isCurrent ? formatTime(lastSyncAt) : formatRelativeDay(latestDate),
  });

  return (
    <>
      <SectionHeader title={t('home.title')} detail={detail} />
      <View style={tw`flex-row flex-wrap gap-3`}>
        {tiles.map(({ metric, value, date }, index) => (
          <MetricTile
            key={metric}
            metric={metric}
            value={value}
            dayLabel={date < latestDate && formatRelativeDay(date)}
            index={index}
          />
        ))}
      </View>
    </>
  );
}

function ConnectionsPrompt({ links }) {
  const { t } = useTranslation('wearables');
  const navigation = useNavigation();
  const linkedState = links.some(link => link.isSyncPending)
    ? 'importing'
    : 'quiet';
  const state = links.length === 0 ? 'link' : linkedState;

  return (
    <ListCard>
      <ListRow
        icon={Watch}
        tone="success"
        title={t(`home.${state}Title`)}
        subtitle={t(`home.${state}Subtitle`)}
        onPress={() => navigation.navigate('Connections')}
      />
    </ListCard>
  );
}

/** Returns four tiles. Polar's rating takes the recovery tile when there is no newer score. */
function selectTiles(latestValues) {
  const findValue = metric =>
    latestValues.find(latest => latest.metric === metric) ?? { metric };
  const recovery = findValue('recovery');
  const recharge = findValue('recharge');
  const showsRecharge = (recharge.date ?? '') > (recovery.date ?? '');
  return [
    findValue('sleep'),
    showsRecharge ? recharge : recovery,
    findValue('steps'),
    findValue('restingHeartRate'),
  ];
}

function findLatest(isoStrings) {
  return isoStrings.filter(Boolean).sort().pop();
}
