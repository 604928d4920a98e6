import { DisclaimerStepScreen } from './DisclaimerStepScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { QuestionStepScreen } from './QuestionStepScreen';

export const routes = [
  { name: 'Onboarding', component: OnboardingScreen },
  { name: 'QuestionStep', component: QuestionStepScreen },
  { name: 'DisclaimerStep', component: DisclaimerStepScreen },
];
