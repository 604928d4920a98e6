import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api/errors';
import { Badge, Button, Notice } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { itemRetried } from '../../../store/outbox';
import { discardItem } from '../../../store/outboxDelivery';

export function SyncBadge({ item }) {
  const { t } = useTranslation('log');
  return item.error ? (
    <Badge label={t('outbox.failed')} icon={TriangleAlert} tone="warning" />
  ) : (
    <Badge label={t('outbox.pending')} icon={Clock} />
  );
}

/** Renders nothing unless the server rejected `item`. */
export function RejectionNotice({ item, style }) {
  const { t } = useTranslation('log');
  const { tw } = useAppTheme();
  const dispatch = useDispatch();
  if (!item?.error) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={item.isDeletion ? t('outbox.notDeleted') : undefined}
      message={getErrorMessage(item.error)}
      style={style}
    >
      <View style={tw`mt-1 flex-row flex-wrap gap-2`}>
        <Button
          size="small"
          variant="secondary"
          label={t('actions.retry')}
          onPress={() => dispatch(itemRetried(item.id))}
        />
        <Button
          size="small"
          variant="dangerOutline"
          label={t('outbox.discard')}
          onPress={() => dispatch(discardItem(item.id))}
        />
      </View>
    </Notice>
  );
}
