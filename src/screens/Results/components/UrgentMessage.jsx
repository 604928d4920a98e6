import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcknowledgeResultMutation } from '../../../api/results';
import { Text, UrgentCard } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { formatLongDate } from '../../../utils/dates';
import { formatMeasurement } from '../resultText';

/** The fixed message for the critical values in `urgent.items`, until the member acknowledges them. */
export function UrgentMessage({ urgent }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const { showError } = useFlashMessage();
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
    <UrgentCard
      title={t('urgent.title')}
      message={urgent.message}
      secondaryAction={{
        label: t('urgent.acknowledge'),
        isLoading,
        onPress: acknowledgeAll,
      }}
    >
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
            {formatLongDate(result.collectedOn)}
          </Text>
        </View>
      ))}
    </UrgentCard>
  );
}
