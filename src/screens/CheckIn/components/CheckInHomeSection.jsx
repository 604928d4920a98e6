import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, UrgentCard } from '../../../components';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { SyncBadge } from '../../Log/components/SyncStatus';
import { useCheckIns } from '../useCheckIns';
import { useOfflineDailyData } from '../useOfflineDailyData';

export function CheckInHomeSection({ home }) {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const { todaysCheckIn: checkIn } = useCheckIns(home.checkIn);
  const { isNarrow } = useLayoutSize();
  const openCheckIn = () => navigation.navigate('CheckIn');
  useOfflineDailyData();

  return (
    <>
      {checkIn?.urgentMessage && <UrgentCard message={checkIn.urgentMessage} />}
      <ListCard>
        {checkIn ? (
          <ListRow
            icon={CircleCheck}
            tone="success"
            title={t('done')}
            subtitle={t('summary', checkIn)}
            trailing={
              checkIn.outboxItem && <SyncBadge item={checkIn.outboxItem} />
            }
            onPress={openCheckIn}
          />
        ) : (
          <ListRow
            icon={isNarrow ? undefined : Sun}
            title={t('title')}
            subtitle={t('home.prompt')}
            trailing={
              <Button
                size="pill"
                label={t('home.start')}
                aria-label={t('home.startLabel')}
                onPress={openCheckIn}
              />
            }
          />
        )}
      </ListCard>
    </>
  );
}
