import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, isLapsedError } from '../api/errors';
import { useAppTheme } from '../context/AppThemeContext';
import { useIsOnline } from '../store/connection';
import { EmptyView, LapsedState } from './EmptyView';
import { Notice } from './Notice';
import { SkeletonList } from './Skeleton';

/**
 * Renders `children(data)` for an RTK Query result, or its loading, empty, error,
 * offline or lapsed state. Cached data stays visible when a refetch fails.
 */
export function QueryState({
  query,
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  children,
}) {
  const { t } = useTranslation();
  const { tw } = useAppTheme();
  const isOnline = useIsOnline();
  const { currentData: data, error, isError } = query;
  const retryAction = {
    label: t('actions.retry'),
    onPress: () => query.refetch(),
  };

  if (isError && isLapsedError(error)) {
    return <LapsedState />;
  }
  // After a 404 the cached data describes a record that no longer exists.
  if (data !== undefined && error?.status !== 404) {
    return (
      <>
        {isError && isOnline && (
          <Notice
            tone="warning"
            message={t('states.stale')}
            action={retryAction}
          />
        )}
        {isEmpty?.(data) ? empty : children(data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyView
        icon={WifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={retryAction}
      />
    );
  }
  if (isError) {
    return (
      <EmptyView
        icon={CloudAlert}
        tone="warning"
        title={t('states.errorTitle')}
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={tw`gap-3`}
    >
      {skeleton}
    </View>
  );
}
