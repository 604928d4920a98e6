import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetStepStateMutation } from '../../../api/nextSteps';
import { Badge, Button, Card, Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { formatShortDate } from '../../../utils/dates';
import { ClinicianNote } from '../../Advisor/components/ClinicianNote';
import { CATEGORY_APPEARANCES } from '../categories';

function CitedResult({ citation }) {
  const { t } = useTranslation('nextSteps');
  const navigation = useNavigation();
  const { subject, label, value, flag } = citation;
  return (
    <Touchable
      aria-label={t('step.openResult', { label, value })}
      hitSlop={10}
      onPress={() =>
        navigation.navigate('BiomarkerDetail', { markerCode: subject })
      }
    >
      <Badge
        tone={flag === 'low' || flag === 'high' ? 'warning' : 'neutral'}
        label={`${label} ${value}`}
      />
    </Touchable>
  );
}

function StepActions({ step }) {
  const { t } = useTranslation('nextSteps');
  const { tw } = useAppTheme();
  const { showError } = useFlashMessage();
  const [setStepState, { isLoading, originalArgs }] = useSetStepStateMutation();

  function getButtonProps(state) {
    const label = t(`step.actions.${state}`);
    return {
      label,
      'aria-label': `${label}: ${step.title}`,
      size: 'small',
      disabled: isLoading,
      isLoading: isLoading && originalArgs.state === state,
      onPress: () =>
        setStepState({ stepId: step.id, state }).unwrap().catch(showError),
    };
  }

  if (step.state === 'released') {
    return (
      <View style={tw`mt-1 flex-row gap-2`}>
        <Button
          icon={Check}
          variant="tinted"
          style={tw`flex-1`}
          {...getButtonProps('done')}
        />
        <Button
          variant="secondary"
          style={tw`flex-1`}
          {...getButtonProps('dismissed')}
        />
      </View>
    );
  }
  return (
    <View style={tw`mt-1 flex-row items-center justify-between gap-2`}>
      <Text
        variant="label"
        color={step.state === 'done' ? 'success' : 'muted'}
        style={tw`shrink`}
      >
        {t(`step.${step.state}On`, {
          date: formatShortDate(step.stateChangedAt),
        })}
      </Text>
      {!step.supersededAt && (
        <Button
          icon={Undo2}
          variant="secondary"
          {...getButtonProps('released')}
        />
      )}
    </View>
  );
}

export function StepCard({ step }) {
  const { t } = useTranslation('nextSteps');
  const { tw } = useAppTheme();
  // Showing the card marks it read, and the badge should outlast that refetch.
  const [wasUnread] = useState(!step.readAt);
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
        <Badge
          label={t(`categories.${step.category}`)}
          {...CATEGORY_APPEARANCES[step.category]}
        />
        {wasUnread && step.state === 'released' && (
          <Badge label={t('step.new')} />
        )}
        <View style={tw`grow`} />
        <CitedResult citation={step.citation} />
      </View>
      <Text
        role="heading"
        variant="heading"
        color={step.state === 'released' ? 'text' : 'muted'}
      >
        {step.title}
      </Text>
      {step.text ? <Text color="muted">{step.text}</Text> : null}
      {step.isReviewed && (
        <Badge
          icon={Stethoscope}
          tone="clinician"
          label={t('step.reviewed')}
          style={tw`self-start`}
        />
      )}
      <ClinicianNote note={step.clinicianNote} />
      <StepActions step={step} />
    </Card>
  );
}
