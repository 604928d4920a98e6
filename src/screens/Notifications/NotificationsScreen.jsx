import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import {
  useGetNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/notifications';
import { getPageItems } from '../../api/pagination';
import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { NotificationCard } from './components/NotificationCard';
import { PushPermissionNotice } from './components/PushPermissionNotice';
import { isKnownNotification } from './notificationKinds';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { tw } = useTheme();
  const { showError } = useToast();
  const query = useGetNotificationsInfiniteQuery();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const notifications = query.data ? getPageItems(query.data) : [];
  const hasUnread = notifications.some(notification => !notification.readAt);

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      headerRight={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            onPress={() => markAllRead().unwrap().catch(showError)}
          />
        )
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
        data={notifications.filter(isKnownNotification)}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        ListHeaderComponent={<PushPermissionNotice />}
        contentContainerStyle={tw`gap-2`}
      />
    </Screen>
  );
}
