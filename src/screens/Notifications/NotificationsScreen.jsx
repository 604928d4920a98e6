import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import {
  useGetNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/notifications';
import { getPageItems } from '../../api/pagination';
import { EmptyView, IconButton, PagedList, Screen } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { NotificationCard } from './components/NotificationCard';
import { PushPermissionNotice } from './components/PushPermissionNotice';
import { isKnownNotification } from './notificationKinds';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { tw } = useAppTheme();
  const { showError } = useFlashMessage();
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
          <EmptyView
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
