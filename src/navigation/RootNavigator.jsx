import { NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetAccountQuery } from '../api/account';
import { QueryState, Screen, SignOutButton } from '../components';
import { useAppTheme } from '../context/AppThemeContext';
import { selectSessionStatus } from '../store/session';
import { ClinicianNavigator } from './ClinicianNavigator';
import { useDeepLinks } from './deepLinks';
import { MemberNavigator } from './MemberNavigator';
import { navigationRef } from './openRoute';
import {
  clinicianRoutes,
  memberRoutes,
  newMemberRoutes,
  signedOutRoutes,
} from './routes';
import { RouteStack } from './RouteStack';

const linkableRoutes = [...memberRoutes, ...clinicianRoutes];

function SignedInNavigator() {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery();
  const account = accountQuery.data;

  if (!account) {
    return (
      <Screen
        title={t('appName')}
        headerVariant="plain"
        headerRight={accountQuery.isError && <SignOutButton isCompact />}
      >
        <QueryState query={accountQuery} />
      </Screen>
    );
  }
  if (account.role === 'clinician') {
    return <ClinicianNavigator />;
  }
  return account.onboardingComplete ? (
    <MemberNavigator />
  ) : (
    <RouteStack routes={newMemberRoutes} />
  );
}

export function RootNavigator() {
  const { navigationTheme } = useAppTheme();
  const sessionStatus = useSelector(selectSessionStatus);
  useDeepLinks(linkableRoutes);

  if (sessionStatus === 'restoring') {
    return null;
  }
  // The key discards the previous session's navigation state.
  return (
    <NavigationContainer
      key={sessionStatus}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {sessionStatus === 'signedIn' ? (
        <SignedInNavigator />
      ) : (
        <RouteStack routes={signedOutRoutes} />
      )}
    </NavigationContainer>
  );
}
