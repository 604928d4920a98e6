import { appleAuth } from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  isSuccessResponse,
} from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

const webClientId = process.env.GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.GOOGLE_IOS_CLIENT_ID;

async function requestAppleCredentials() {
  try {
    // The library generates the nonce, sends Apple its SHA-256 and returns the raw value.
    const { identityToken, authorizationCode, nonce } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredentials() {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Without this the SDK reuses the previous account and shows no chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return isSuccessResponse(response)
    ? { identityToken: response.data.idToken }
    : null;
}

export function createIdentity() {
  const isGoogleConfigured =
    webClientId && (Platform.OS === 'android' || iosClientId);
  return {
    providers: [
      appleAuth.isSupported && 'apple',
      isGoogleConfigured && 'google',
    ].filter(Boolean),
    /** Resolves to the credentials for `POST /auth/oauth`, or null if the user cancels. */
    requestCredentials: provider =>
      provider === 'apple'
        ? requestAppleCredentials()
        : requestGoogleCredentials(),
  };
}
