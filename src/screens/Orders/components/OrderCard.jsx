import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  Divider,
  ListCard,
  ListRow,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatLongDate } from '../../../utils/dates';
import {
  describeStatus,
  formatPanelNames,
  formatTimeAndLocation,
} from '../orderText';
import { STATUS_APPEARANCES } from '../statusAppearance';

function describeVisit(order) {
  if (order.status === 'scheduled' || !order.schedule) {
    return describeStatus(order);
  }
  return {
    title: formatLongDate(order.schedule.localSlot),
    message: formatTimeAndLocation(order),
  };
}

/** A pending order opens the booking form; any other opens its details. */
export function OrderCard({ order }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const { title, message } = describeVisit(order);
  const { icon, tone } = STATUS_APPEARANCES[order.status];

  if (order.status === 'pending') {
    return (
      <ListCard>
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={message}
          onPress={() => navigation.navigate('BookDraw')}
        />
      </ListCard>
    );
  }
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={tw`pb-3 pt-0.5`}
    >
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
      <Divider />
      <View style={tw`flex-row items-center gap-3 pt-3`}>
        <Text variant="caption" color="muted" style={tw`flex-1`}>
          {formatPanelNames(order)}
        </Text>
        <Badge tone={tone} label={t(`status.${order.status}.label`)} />
      </View>
    </Card>
  );
}
