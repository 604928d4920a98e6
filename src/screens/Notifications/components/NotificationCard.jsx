import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarkNotificationReadMutation } from '../../../api/notifications';
import { Card, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { openRoute } from '../../../navigation/openRoute';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { getNotificationRoute, NOTIFICATION_KINDS } from '../notificationKinds';

export function NotificationCard({ notification }) {
  const { t } = useTranslation('notifications');
  const { tw } = useAppTheme();
  const [markRead] = useMarkNotificationReadMutation();
  const { id, kind, createdAt, readAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const title = t(`kinds.${kind}.title`);
  const message = t(`kinds.${kind}.message`);
  const time = `${formatRelativeDay(createdAt)}, ${formatTime(createdAt)}`;

  function handlePress() {
    const { name, params } = getNotificationRoute(notification);
    if (!readAt) {
      markRead(id);
    }
    openRoute(name, params);
  }

  return (
    <Card
      aria-label={[!readAt && t('unread'), title, message, time]
        .filter(Boolean)
        .join(', ')}
      style={tw`flex-row items-center gap-3`}
      onPress={handlePress}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label" weight={readAt ? 'regular' : undefined}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
        <Text variant="small" weight="regular" color="muted">
          {time}
        </Text>
      </View>
      {!readAt && <View style={tw`h-2.5 w-2.5 rounded-full bg-primary`} />}
    </Card>
  );
}
