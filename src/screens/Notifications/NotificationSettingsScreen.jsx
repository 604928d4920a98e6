import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import {
  useGetPushSettingsQuery,
  useSavePushSettingMutation,
} from '../../api/notifications';
import {
  Badge,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SkeletonList,
  SwitchRow,
  Text,
} from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useIsOnline } from '../../store/connection';
import { PushPermissionNotice } from './components/PushPermissionNotice';

const TOPIC_APPEARANCES = {
  results: { icon: FlaskConical, tone: 'primary' },
  clinician: { icon: Stethoscope, tone: 'clinician' },
  next_steps: { icon: ListChecks, tone: 'success' },
  orders: { icon: CalendarClock, tone: 'warning' },
  account: { icon: UserRound, tone: 'neutral' },
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { showError } = useFlashMessage();
  const isOnline = useIsOnline();
  const settingsQuery = useGetPushSettingsQuery();
  const [saveSetting] = useSavePushSettingMutation();

  return (
    <Screen title={t('settings.title')}>
      <PushPermissionNotice />
      <QueryState
        query={settingsQuery}
        skeleton={<SkeletonList rowCount={6} />}
      >
        {settings => (
          <>
            <ListCard>
              <ListRow
                icon={TriangleAlert}
                tone="danger"
                title={t('settings.urgent.title')}
                subtitle={t('settings.urgent.subtitle')}
                trailing={<Badge label={t('settings.urgent.always')} />}
              />
              {settings.items.map(({ topic, enabled }) => (
                <SwitchRow
                  key={topic}
                  title={t(`settings.topics.${topic}.title`)}
                  subtitle={t(`settings.topics.${topic}.subtitle`)}
                  value={enabled}
                  disabled={!isOnline}
                  onChange={value =>
                    saveSetting({ topic, enabled: value })
                      .unwrap()
                      .catch(showError)
                  }
                  {...TOPIC_APPEARANCES[topic]}
                />
              ))}
            </ListCard>
            <Text variant="caption" color="muted">
              {t('settings.privacy')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
