import { useTranslation } from 'react-i18next';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../api/profile';
import { Button, DiscardGuard } from '../../components';
import { SectionQuestions } from '../Profile/components/SectionQuestions';
import { SECTIONS } from '../Profile/sections';
import { useSectionForm } from '../Profile/useSectionForm';
import { StepLayout } from './components/StepLayout';
import { STEPS } from './steps';

export function QuestionStepScreen({ route, navigation }) {
  const { stepIndex } = route.params;
  const { t } = useTranslation('profile');
  const { data: profile } = useGetProfileQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const [updateProfile] = useUpdateProfileMutation();
  const section = SECTIONS[stepIndex];
  const nextStep = STEPS[stepIndex + 1];
  const progress = { onboardingStep: nextStep.id };

  function openNextStep() {
    // A second tap during the transition must not push the step twice.
    if (navigation.isFocused()) {
      navigation.push(nextStep.name, nextStep.params);
    }
  }

  function skipStep() {
    // If this request fails, the only effect is resuming at an earlier step.
    updateProfile(progress);
    openNextStep();
  }

  const { form, submitSection, isSaving } = useSectionForm({
    section,
    profile,
    extraAnswers: progress,
    onSaved: openNextStep,
  });

  return (
    <StepLayout
      stepIndex={stepIndex}
      {...t(`sections.${section.id}`, { returnObjects: true })}
      onSkip={section.isRequired ? undefined : skipStep}
      footer={
        <Button
          label={t('actions.continue')}
          isLoading={isSaving}
          onPress={submitSection}
        />
      }
    >
      <SectionQuestions section={section} profile={profile} form={form} />
      <DiscardGuard isActive={form.formState.isDirty} />
    </StepLayout>
  );
}
