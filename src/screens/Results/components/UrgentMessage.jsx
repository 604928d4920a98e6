import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcknowledgeResultMutation } from '../../../api/results';
import { Button, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../context/ToastContext';
import { formatDate } from '../../../utils/dates';
import { formatMeasurement } from '../resultText';

/** The fixed message for the critical values in `urgent.items`, until the member acknowledges them. */
export function UrgentMessage({ urgent }) {
  const { t } = useTranslation('results');
  const { tw, colors } = useTheme();
  const { showError } = useToast();
  const [acknowledgeResult, { isLoading }] = useAcknowledgeResultMutation();
  if (!urgent?.items.length) {
    return null;
  }

  function acknowledgeAll() {
    Promise.all(
      urgent.items.map(result => acknowledgeResult(result.id).unwrap()),
    ).catch(showError);
  }

  return (
    <View role="alert" style={tw`gap-3 rounded-2xl bg-dangerTint p-4`}>
      <View style={tw`flex-row items-center gap-2`}>
        <TriangleAlert size={22} color={colors.danger} />
        <Text
          role="heading"
          variant="subtitle"
          color="danger"
          style={tw`flex-1`}
        >
          {t('urgent.title')}
        </Text>
      </View>
      {urgent.items.map(result => (
        <View
          key={result.id}
          accessible
          style={tw`rounded-xl bg-card px-3 py-2`}
        >
          <Text variant="label">
            {result.name} {formatMeasurement(result)}
          </Text>
          <Text variant="caption" color="muted">
            {formatDate(result.collectedOn)}
          </Text>
        </View>
      ))}
      <Text>{urgent.message}</Text>
      <Button
        variant="danger"
        label={t('urgent.acknowledge')}
        isLoading={isLoading}
        onPress={acknowledgeAll}
      />
    </View>
  );
}
