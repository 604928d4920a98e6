import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatMember, formatWaitingTime } from '../reviewText';

const NEARLY_OVERDUE_MINUTES = 12 * 60;

function getWaitingTone({ section, isOverdue, waitingMinutes }) {
  if (section === 'urgent' || isOverdue) {
    return 'danger';
  }
  return waitingMinutes >= NEARLY_OVERDUE_MINUTES ? 'warning' : 'neutral';
}

/** Who the item is about, its kind and how long it has waited. */
export function ReviewHeading({ item, style }) {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  return (
    <View
      style={[
        tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`,
        style,
      ]}
    >
      <View style={tw`shrink`}>
        <Text variant="heading">{formatMember(item)}</Text>
        <Text variant="caption" color="muted">
          {t(`itemTypes.${item.itemType}`)}
        </Text>
      </View>
      <Badge
        icon={Clock}
        tone={getWaitingTone(item)}
        label={t(item.isOverdue ? 'waiting.overdue' : 'waiting.label', {
          time: formatWaitingTime(item.waitingMinutes),
        })}
      />
    </View>
  );
}
