import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import advisor from './en/advisor.json';
import checkIn from './en/checkIn.json';
import common from './en/common.json';
import focusAreas from './en/focusAreas.json';
import home from './en/home.json';
import imports from './en/imports.json';
import log from './en/log.json';
import mealPlan from './en/mealPlan.json';
import membership from './en/membership.json';
import nextSteps from './en/nextSteps.json';
import notifications from './en/notifications.json';
import onboarding from './en/onboarding.json';
import orders from './en/orders.json';
import profile from './en/profile.json';
import results from './en/results.json';
import reviews from './en/reviews.json';
import settings from './en/settings.json';
import signIn from './en/signIn.json';
import vitality from './en/vitality.json';
import wearables from './en/wearables.json';

const english = {
  account,
  advisor,
  checkIn,
  common,
  focusAreas,
  home,
  imports,
  log,
  mealPlan,
  membership,
  nextSteps,
  notifications,
  onboarding,
  orders,
  profile,
  results,
  reviews,
  settings,
  signIn,
  vitality,
  wearables,
};

export const NAMESPACES = Object.keys(english);

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
  resources: { en: english },
});

export default i18n;
