import { routes as accountRoutes } from '../screens/Account/routes';
import { routes as advisorRoutes } from '../screens/Advisor/routes';
import { routes as checkInRoutes } from '../screens/CheckIn/routes';
import { routes as focusAreasRoutes } from '../screens/FocusAreas/routes';
import { routes as homeRoutes } from '../screens/Home/routes';
import { routes as importsRoutes } from '../screens/Imports/routes';
import { routes as logRoutes } from '../screens/Log/routes';
import { routes as mealPlanRoutes } from '../screens/MealPlan/routes';
import { routes as membershipRoutes } from '../screens/Membership/routes';
import { routes as nextStepsRoutes } from '../screens/NextSteps/routes';
import { routes as notificationsRoutes } from '../screens/Notifications/routes';
import { routes as onboardingRoutes } from '../screens/Onboarding/routes';
import { routes as ordersRoutes } from '../screens/Orders/routes';
import { routes as profileRoutes } from '../screens/Profile/routes';
import { routes as resultsRoutes } from '../screens/Results/routes';
import { routes as reviewsRoutes } from '../screens/Reviews/routes';
import { routes as settingsRoutes } from '../screens/Settings/routes';
import { routes as signInRoutes } from '../screens/SignIn/routes';
import { routes as vitalityRoutes } from '../screens/Vitality/routes';
import { routes as wearablesRoutes } from '../screens/Wearables/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {boolean} [isTab] Whether the screen is the root of a tab.
 * @property {string} [path] Deep link pattern after `markwell://`.
 * @property {object} [options] Native stack screen options.
 */

export const signedOutRoutes = signInRoutes;

export const newMemberRoutes = onboardingRoutes;

export const clinicianRoutes = [...reviewsRoutes, ...notificationsRoutes];

export const memberRoutes = [
  ...accountRoutes,
  ...advisorRoutes,
  ...checkInRoutes,
  ...focusAreasRoutes,
  ...homeRoutes,
  ...importsRoutes,
  ...logRoutes,
  ...mealPlanRoutes,
  ...membershipRoutes,
  ...nextStepsRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...profileRoutes,
  ...resultsRoutes,
  ...settingsRoutes,
  ...vitalityRoutes,
  ...wearablesRoutes,
];
