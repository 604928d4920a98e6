import { NextStepsScreen } from './NextStepsScreen';

export const routes = [
  {
    name: 'NextSteps',
    component: NextStepsScreen,
    isTab: true,
    path: 'next-steps',
  },
];
