import { useLiveUpdates } from '../api/useLiveUpdates';
import { usePushRegistration } from '../screens/Notifications/usePushRegistration';
import { usePendingRoute } from './deepLinks';
import { clinicianRoutes } from './routes';
import { RouteStack } from './RouteStack';

export function ClinicianNavigator() {
  useLiveUpdates();
  usePushRegistration();
  usePendingRoute(clinicianRoutes);

  return <RouteStack routes={clinicianRoutes} />;
}
