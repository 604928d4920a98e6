import { isToday } from 'date-fns';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncWearableMutation } from '../../../api/wearables';
import { Badge, Button, Card, ListRow, Notice } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useIsOnline } from '../../../store/connection';
import { formatDayMonth, formatTime, parseDate } from '../../../utils/dates';
import { formatProviders } from '../metrics';

const PROVIDER_APPEARANCES = {
  oura: { icon: CircleDot, tone: 'clinician' },
  whoop: { icon: Activity, tone: 'success' },
  polar: { icon: Watch, tone: 'primary' },
};

const STATUS_APPEARANCES = {
  linked: { icon: Check, tone: 'success' },
  error: { icon: TriangleAlert, tone: 'warning' },
};

export function ProviderCard({ link, onLink, onUnlink }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();
  const isOnline = useIsOnline();
  const provider = formatProviders([link.provider]);
  const rowProps = {
    ...PROVIDER_APPEARANCES[link.provider],
    title: provider,
    style: tw`min-h-0 py-0`,
  };

  if (link.status === 'unlinked') {
    return (
      <Card>
        <ListRow
          {...rowProps}
          subtitle={t(`connections.descriptions.${link.provider}`)}
          trailing={
            <Button
              size="pill"
              label={t('connections.link')}
              aria-label={t('connections.linkLabel', { provider })}
              disabled={!isOnline}
              onPress={onLink}
            />
          }
        />
      </Card>
    );
  }

  const hasError = link.status === 'error';
  const buttonProps = {
    size: 'small',
    disabled: !isOnline,
    style: tw`grow basis-28`,
  };
  return (
    <Card style={tw`gap-3`}>
      <ListRow
        {...rowProps}
        subtitle={describeSync(link, t)}
        trailing={
          <Badge
            label={t(`connections.status.${link.status}`)}
            {...STATUS_APPEARANCES[link.status]}
          />
        }
      />
      {link.syncError && (
        <Notice
          tone={hasError ? 'warning' : 'primary'}
          message={t(`connections.syncErrors.${link.syncError}`, { provider })}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {hasError ? (
          <Button
            {...buttonProps}
            label={t('connections.reconnect')}
            aria-label={t('connections.reconnectLabel', { provider })}
            onPress={onLink}
          />
        ) : (
          <SyncButton {...buttonProps} link={link} />
        )}
        <Button
          {...buttonProps}
          variant="dangerOutline"
          label={t('connections.unlink')}
          aria-label={t('connections.unlinkLabel', { provider })}
          onPress={onUnlink}
        />
      </View>
    </Card>
  );
}

function SyncButton({ link, ...buttonProps }) {
  const { t } = useTranslation('wearables');
  const { showError } = useFlashMessage();
  const [syncWearable, { isLoading }] = useSyncWearableMutation();
  const provider = formatProviders([link.provider]);

  return (
    <Button
      {...buttonProps}
      variant="tinted"
      icon={RefreshCw}
      label={t('connections.sync')}
      aria-label={t('connections.syncLabel', { provider })}
      isLoading={isLoading || link.isSyncPending}
      onPress={() => syncWearable(link.provider).unwrap().catch(showError)}
    />
  );
}

function describeSync({ isSyncPending, lastSyncAt }, t) {
  if (isSyncPending) {
    return t('connections.syncing');
  }
  if (!lastSyncAt) {
    return t('connections.neverSynced');
  }
  const key = isToday(parseDate(lastSyncAt)) ? 'lastSyncToday' : 'lastSync';
  return t(`connections.${key}`, {
    day: formatDayMonth(lastSyncAt),
    time: formatTime(lastSyncAt),
  });
}
