import { useTranslation } from 'react-i18next';
import { useGetVitalityQuery } from '../../api/vitality';
import {
  Card,
  ListCard,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonList,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { HistoryCard } from './components/HistoryCard';
import { MissingInputRow, PresentInputRow } from './components/InputRows';
import { VitalityCard } from './components/VitalityCard';
import { MAX_OFFSET_YEARS } from './components/VitalityGauge';

export function VitalityDetailScreen() {
  const { t } = useTranslation('vitality');
  const { tw } = useAppTheme();
  const query = useGetVitalityQuery();

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={124} radius={20} />
            <SkeletonList rowCount={6} />
          </>
        }
      >
        {vitality => (
          <>
            <VitalityCard vitality={vitality} />
            {vitality.status === 'paused' ? (
              <Notice message={t('pausedMessage')} />
            ) : (
              <InputSections vitality={vitality} />
            )}
            {vitality.history.length > 0 && (
              <HistoryCard history={vitality.history} />
            )}
            <Card style={tw`gap-2`}>
              <Text role="heading" variant="heading">
                {t('method.title')}
              </Text>
              <Text>{t('method.start')}</Text>
              <Text>{t('method.limits')}</Text>
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function InputSections({ vitality }) {
  const { t } = useTranslation('vitality');
  const { status, inputs, missingInputs, excludedInputs } = vitality;
  const isScored = status === 'scored';
  const totalYears = inputs.reduce((total, input) => total + input.years, 0);

  return (
    <>
      {isScored && (
        <Text variant="caption" color="muted">
          {t('estimate')}
        </Text>
      )}
      {inputs.length > 0 && (
        <>
          <SectionHeader title={t(isScored ? 'inputsTitle' : 'presentTitle')} />
          <ListCard>
            {inputs.map(input => (
              <PresentInputRow key={input.name} input={input} />
            ))}
          </ListCard>
        </>
      )}
      {Math.abs(totalYears) > MAX_OFFSET_YEARS && (
        <Notice message={t('clamped')} />
      )}
      {missingInputs.length > 0 && (
        <>
          <SectionHeader title={t('missingTitle')} />
          <ListCard>
            {missingInputs.map(name => (
              <MissingInputRow
                key={name}
                name={name}
                isExcluded={excludedInputs.includes(name)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
