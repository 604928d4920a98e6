import Bell from 'lucide-react-native/icons/bell';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { useGetHomeQuery } from '../../api/home';
import {
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import { formatWeekdayDate } from '../../utils/dates';
import { CheckInHomeSection } from '../CheckIn/components/CheckInHomeSection';
import { MembershipHomeSection } from '../Membership/components/MembershipHomeSection';
import { NextStepsHomeSection } from '../NextSteps/components/NextStepsHomeSection';
import { OrdersHomeSection } from '../Orders/components/OrdersHomeSection';
import { ResultsHomeSection } from '../Results/components/ResultsHomeSection';
import { UrgentHomeSection } from '../Results/components/UrgentHomeSection';
import { VitalityHomeSection } from '../Vitality/components/VitalityHomeSection';
import { ReconnectBanner } from '../Wearables/components/ReconnectBanner';
import { WearablesHomeSection } from '../Wearables/components/WearablesHomeSection';
import { FirstDrawHero } from './components/FirstDrawHero';
import { getGreetingKey } from './greeting';

function HomeSections({ home, navigation }) {
  const { t } = useTranslation('home');
  const hasResults = Boolean(home.results.latestCollectedOn);
  const isBooked = Boolean(home.upcomingOrder?.schedule);

  return (
    <>
      <UrgentHomeSection home={home} />
      <MembershipHomeSection />
      <ReconnectBanner home={home} />
      {!hasResults && !home.upcomingOrder && <FirstDrawHero />}
      {!hasResults && <OrdersHomeSection home={home} />}
      <VitalityHomeSection home={home} />
      <CheckInHomeSection home={home} />
      {!hasResults && (
        <ListCard>
          <ListRow
            icon={FileUp}
            tone="clinician"
            title={t('import.title')}
            subtitle={t('import.subtitle')}
            onPress={() => navigation.navigate('ImportResults')}
          />
        </ListCard>
      )}
      {hasResults && isBooked && <OrdersHomeSection home={home} />}
      <ResultsHomeSection home={home} />
      <WearablesHomeSection home={home} />
      {hasResults && !isBooked && <OrdersHomeSection home={home} />}
      <NextStepsHomeSection home={home} />
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { firstName } = useAccount();
  const homeQuery = useGetHomeQuery();
  const unreadCount = homeQuery.data?.unreadNotificationCount ?? 0;
  const now = new Date();
  const greeting = t(`greeting.${getGreetingKey(now)}`);

  return (
    <Screen
      headerVariant="menu"
      eyebrow={formatWeekdayDate(now)}
      title={
        firstName ? t('greeting.withName', { greeting, firstName }) : greeting
      }
      headerRight={
        <IconButton
          icon={Bell}
          label={t('notifications', { count: unreadCount })}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Notifications')}
        />
      }
      onRefresh={homeQuery.refetch}
    >
      <QueryState
        query={homeQuery}
        skeleton={
          <>
            <Skeleton height={128} radius={20} />
            <SkeletonList rowCount={1} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {home => <HomeSections home={home} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}
