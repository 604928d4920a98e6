import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useVerifyIdentityMutation } from '../../../api/auth';
import { Button, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFlashMessage } from '../../../context/FlashMessageContext';
import { useServices } from '../../../context/ServicesContext';
import { signedIn } from '../../../store/session';
import { AppleLogo, GoogleLogo } from './providerLogos';

const APPEARANCES = {
  apple: { variant: 'black', icon: AppleLogo },
  google: { variant: 'white', icon: GoogleLogo },
};

export function ProviderButtons() {
  const { t } = useTranslation('signIn');
  const { tw } = useAppTheme();
  const { identity } = useServices();
  const { showError } = useFlashMessage();
  const dispatch = useDispatch();
  const [verifyIdentity] = useVerifyIdentityMutation();
  const [activeProvider, setActiveProvider] = useState(null);

  async function signInWith(provider) {
    setActiveProvider(provider);
    try {
      const credentials = await identity.requestCredentials(provider);
      if (credentials) {
        dispatch(
          signedIn(await verifyIdentity({ provider, ...credentials }).unwrap()),
        );
      }
    } catch (error) {
      // The provider's SDK throws Error objects, and the API rejects with an ApiError.
      showError(
        error instanceof Error ? { code: 'identity_token_invalid' } : error,
      );
    } finally {
      setActiveProvider(null);
    }
  }

  if (identity.providers.length === 0) {
    return null;
  }
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-px flex-1 bg-white/30`} />
        <Text variant="caption" color="white">
          {t('or')}
        </Text>
        <View style={tw`h-px flex-1 bg-white/30`} />
      </View>
      {identity.providers.map(provider => (
        <Button
          key={provider}
          label={t(`providers.${provider}`)}
          isLoading={activeProvider === provider}
          disabled={activeProvider !== null}
          onPress={() => signInWith(provider)}
          {...APPEARANCES[provider]}
        />
      ))}
    </>
  );
}
