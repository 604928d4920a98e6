import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '../../api/profile';
import { QueryState, Screen, SignOutButton } from '../../components';
import { getRoutesUpTo } from './steps';

/** Loads the profile, then replaces itself with the steps up to the one to resume at. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useGetProfileQuery();
  const profile = profileQuery.data;

  useEffect(() => {
    if (profile) {
      const routes = getRoutesUpTo(profile.onboardingStep);
      navigation.reset({ index: routes.length - 1, routes });
    }
  }, [navigation, profile]);

  return (
    <Screen
      title={t('appName')}
      headerVariant="plain"
      headerRight={<SignOutButton isCompact />}
    >
      {!profile && <QueryState query={profileQuery} />}
    </Screen>
  );
}
