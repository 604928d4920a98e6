import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCompleteOnboardingMutation } from '../../api/profile';
import { Button, ChoiceCard } from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { routeRequested } from '../../store/pendingRoute';
import { DisclaimerPoints } from '../Profile/components/DisclaimerPoints';
import { StepLayout } from './components/StepLayout';
import { STEPS } from './steps';

export function DisclaimerStepScreen() {
  const { t } = useTranslation('onboarding');
  const { showError } = useFlashMessage();
  const dispatch = useDispatch();
  const [isAccepted, setIsAccepted] = useState(false);
  const [completeOnboarding, { isLoading }] = useCompleteOnboardingMutation();

  async function finishOnboarding() {
    const { error } = await completeOnboarding();
    if (error) {
      showError(error);
    } else {
      // The refetched account mounts the member navigator, which opens this route.
      dispatch(
        routeRequested({ name: 'FocusAreas', params: { isOnboarding: true } }),
      );
    }
  }

  return (
    <StepLayout
      stepIndex={STEPS.length - 1}
      name={t('disclaimer.name')}
      title={t('disclaimer.title')}
      footer={
        <Button
          label={t('disclaimer.action')}
          disabled={!isAccepted}
          isLoading={isLoading}
          onPress={finishOnboarding}
        />
      }
    >
      <DisclaimerPoints />
      <ChoiceCard
        role="checkbox"
        label={t('disclaimer.accept')}
        isSelected={isAccepted}
        onPress={() => setIsAccepted(!isAccepted)}
      />
    </StepLayout>
  );
}
