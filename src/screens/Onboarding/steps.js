import { SECTIONS } from '../Profile/sections';

/** `id` is what the server stores as `onboardingStep`; `name` and `params` are the step's route. */
export const STEPS = [
  ...SECTIONS.map(({ id }, stepIndex) => ({
    id,
    name: 'QuestionStep',
    params: { stepIndex },
  })),
  { id: 'disclaimer', name: 'DisclaimerStep' },
];

/** The routes from the first step to `stepId`, so that Back works after resuming. */
export function getRoutesUpTo(stepId) {
  const stepIndex = Math.max(
    STEPS.findIndex(step => step.id === stepId),
    0,
  );
  return STEPS.slice(0, stepIndex + 1).map(({ name, params }) => ({
    name,
    params,
  }));
}
