import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'stand-in:session';

export function createSecureStorageStandIn() {
  return {
    readSession: async () =>
      JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
    writeSession: session =>
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
    deleteSession: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
