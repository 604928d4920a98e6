import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, IconButton, Screen } from '../../components';
import { OpenSteps } from './components/OpenSteps';
import { StepHistory } from './components/StepHistory';
import { useOpenSteps } from './useOpenSteps';

export function NextStepsScreen({ navigation }) {
  const { t } = useTranslation('nextSteps');
  const [state, setState] = useState('released');
  const stepsQuery = useOpenSteps();
  const openCount = stepsQuery.data?.items.filter(
    step => step.state === 'released',
  ).length;

  function showState(nextState) {
    setState(nextState);
    if (nextState === 'released') {
      stepsQuery.refetch();
    }
  }

  return (
    <Screen
      headerVariant="menu"
      title={t('title')}
      headerRight={
        <IconButton
          icon={Target}
          label={t('focusAreas')}
          onPress={() => navigation.navigate('FocusAreas')}
        />
      }
      scrolls={state === 'released'}
      onRefresh={stepsQuery.refetch}
    >
      <ChipBar
        value={state}
        onChange={showState}
        options={[
          {
            value: 'released',
            label: openCount
              ? t('filters.openCount', { count: openCount })
              : t('filters.open'),
          },
          { value: 'done', label: t('filters.done') },
          { value: 'dismissed', label: t('filters.dismissed') },
        ]}
      />
      {state === 'released' ? (
        <OpenSteps query={stepsQuery} />
      ) : (
        <StepHistory state={state} onShowOpen={() => showState('released')} />
      )}
    </Screen>
  );
}
