import * as Keychain from 'react-native-keychain';

const service = 'com.labresultshealth.markwell.session';

export function createSecureStorage() {
  return {
    async readSession() {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? JSON.parse(credentials.password) : null;
    },
    writeSession: session =>
      Keychain.setGenericPassword(session.userId, JSON.stringify(session), {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteSession: () => Keychain.resetGenericPassword({ service }),
  };
}
