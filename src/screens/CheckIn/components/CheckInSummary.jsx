import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, ListRow, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatWeekdayDate } from '../../../utils/dates';
import { RejectionNotice, SyncBadge } from '../../Log/components/SyncStatus';
import { RATINGS } from '../ratings';

export function CheckInSummary({ checkIn }) {
  const { t } = useTranslation('checkIn');
  const { tw } = useAppTheme();
  const { date, symptoms, outboxItem } = checkIn;

  return (
    <Card style={tw`gap-3 pt-1`}>
      <ListRow
        icon={CircleCheck}
        tone="success"
        title={t('done')}
        subtitle={formatWeekdayDate(date)}
        trailing={outboxItem && <SyncBadge item={outboxItem} />}
        style={tw`pb-0`}
      />
      <View style={tw`flex-row gap-2`}>
        {RATINGS.map(({ name, icon, tone }) => (
          <View
            key={name}
            accessible
            style={tw`flex-1 items-center gap-1 rounded-xl border border-border px-1 py-3`}
          >
            <IconTile icon={icon} tone={tone} size={32} />
            <Text variant="subtitle">
              {checkIn[name]}
              <Text variant="caption" color="muted">
                {t('outOf')}
              </Text>
            </Text>
            <Text variant="caption" color="muted">
              {t(`ratings.${name}.short`)}
            </Text>
          </View>
        ))}
      </View>
      <Text color={symptoms.length > 0 ? 'text' : 'muted'}>
        {symptoms.join(', ') || t('noSymptoms')}
      </Text>
      <RejectionNotice item={outboxItem} />
    </Card>
  );
}
