import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import {
  useGetKeychainCodeQuery,
  useIssueKeychainCodeMutation,
  useRevokeKeychainCodeMutation,
} from '../../api/checkIns';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyView,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useServices } from '../../context/ServicesContext';
import { formatLongDate } from '../../utils/dates';

const CODE_SIZE = 232;
const QUIET_ZONE = 24;

function CodeDetails({ code }) {
  const { t } = useTranslation('checkIn');
  const { tw } = useAppTheme();
  const { files } = useServices();
  const { showError, showMessage } = useFlashMessage();
  const [revokeCode, { isLoading }] = useRevokeKeychainCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const svgRef = useRef(null);

  function shareCode() {
    svgRef.current.toDataURL(base64 =>
      files
        .shareFile({
          uri: `data:image/png;base64,${base64}`,
          fileName: t('code.fileName'),
        })
        .catch(() => showMessage(t('code.shareFailed'), 'danger')),
    );
  }

  async function handleRevoke() {
    const { error } = await revokeCode();
    setIsConfirming(false);
    return error ? showError(error) : showMessage(t('code.revoked'));
  }

  return (
    <>
      <Card style={tw`items-center gap-2 py-6`}>
        <View
          accessible
          role="img"
          aria-label={t('code.imageLabel')}
          style={tw`mb-2 overflow-hidden rounded-2xl border border-border`}
        >
          <QrCodeSvg
            value={code.url}
            size={CODE_SIZE}
            quietZone={QUIET_ZONE}
            getRef={svg => (svgRef.current = svg)}
          />
        </View>
        <Text variant="heading">{t('code.heading')}</Text>
        <Text color="muted" style={tw`text-center`}>
          {t('code.instructions')}
        </Text>
        <Text variant="caption" color="muted">
          {t('code.createdOn', { date: formatLongDate(code.createdAt) })}
        </Text>
      </Card>
      <Notice message={t('code.privacy')} />
      <Button icon={Share} label={t('code.share')} onPress={shareCode} />
      <Button
        variant="dangerOutline"
        label={t('code.revoke')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('code.revokeTitle')}
        message={t('code.revokeMessage')}
        confirmLabel={t('code.revokeConfirm')}
        isDestructive
        isLoading={isLoading}
        onConfirm={handleRevoke}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function KeychainCodeScreen() {
  const { t } = useTranslation('checkIn');
  const { showError } = useFlashMessage();
  const codeQuery = useGetKeychainCodeQuery();
  const [issueCode, { isLoading }] = useIssueKeychainCodeMutation();

  return (
    <Screen title={t('code.title')} onRefresh={codeQuery.refetch}>
      <QueryState
        query={codeQuery}
        skeleton={<Skeleton height={380} radius={16} />}
        isEmpty={({ code }) => !code}
        empty={
          <EmptyView
            icon={QrCode}
            tone="success"
            title={t('code.emptyTitle')}
            message={t('code.emptyMessage')}
            action={{
              label: t('code.create'),
              isLoading,
              onPress: () => issueCode().unwrap().catch(showError),
            }}
          />
        }
      >
        {({ code }) => <CodeDetails code={code} />}
      </QueryState>
    </Screen>
  );
}
