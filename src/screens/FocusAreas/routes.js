import { FocusAreasScreen } from './FocusAreasScreen';

export const routes = [
  {
    name: 'FocusAreas',
    component: FocusAreasScreen,
    // After onboarding the screen opens over Home, which should not show in between.
    options: ({ route }) => ({
      animation: route.params?.isOnboarding ? 'none' : 'default',
    }),
  },
];
