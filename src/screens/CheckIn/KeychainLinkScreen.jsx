import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazyGetKeychainCodeQuery } from '../../api/checkIns';
import { getErrorMessage } from '../../api/errors';
import { Button, EmptyView, Screen, SkeletonList } from '../../components';

/**
 * Compares `codeId` with the member's code, fetched again because it may have been revoked on
 * another device. If the request fails, a match with the cached code is accepted.
 */
function useCodeCheck(codeId) {
  const [fetchCode] = useLazyGetKeychainCodeQuery();
  const [result, setResult] = useState({ status: 'checking' });

  const checkCode = useCallback(async () => {
    if (!codeId) {
      setResult({ status: 'unknown' });
      return;
    }
    setResult({ status: 'checking' });
    const { data, error } = await fetchCode();
    if (data?.code?.id === codeId.toLowerCase()) {
      setResult({ status: 'valid' });
    } else {
      setResult({ status: error ? 'failed' : 'unknown', error });
    }
  }, [codeId, fetchCode]);

  useEffect(() => {
    checkCode();
  }, [checkCode]);

  return { ...result, checkCode };
}

/** The target of a scan and of `markwell://checkin/<codeId>`. A valid code opens the check-in. */
export function KeychainLinkScreen({ navigation, route }) {
  const { t } = useTranslation('checkIn');
  const { status, error, checkCode } = useCodeCheck(route.params?.codeId);

  useEffect(() => {
    if (status === 'valid') {
      navigation.popTo('CheckIn');
    }
  }, [navigation, status]);

  const problem = {
    unknown: {
      icon: ScanLine,
      title: t('scan.unknownTitle'),
      message: t('scan.unknownMessage'),
      action: {
        label: t('scan.again'),
        onPress: () => navigation.replace('ScanKeychain'),
      },
    },
    failed: {
      icon: CloudAlert,
      title: t('scan.failedTitle'),
      message: getErrorMessage(error),
      action: { label: t('actions.retry'), onPress: checkCode },
    },
  }[status];

  return (
    <Screen
      title={t('code.title')}
      offlineMessage={t('offline')}
      footer={
        <Button
          variant="secondary"
          label={t('scan.skip')}
          onPress={() => navigation.popTo('CheckIn')}
        />
      }
    >
      {problem ? (
        <EmptyView tone="warning" {...problem} />
      ) : (
        <SkeletonList rowCount={3} />
      )}
    </Screen>
  );
}
