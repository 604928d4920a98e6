/** Doubles of the native halves of the libraries, so that their real JavaScript loads in Jest. */
import { NativeModules, Platform } from 'react-native';

const resolveTo = value => jest.fn(async () => value);
const createSubscriber = () => jest.fn(() => ({ remove: jest.fn() }));
const createEmitter = () => ({ addListener() {}, removeListeners() {} });
const withConstants = (constants = {}) => ({ getConstants: () => constants });

// Nitro installs its modules through JSI, not through NativeModules.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({}) },
}));

// Metro loads this package's source. Jest would load its build, which the code generator rejects.
jest.mock('react-native-camera-kit', () =>
  jest.requireActual('react-native-camera-kit/src'),
);

Object.assign(NativeModules, {
  ImagePicker: {},
  NotifeeApiModule: {
    ...createEmitter(),
    createChannel: resolveTo(),
    getNotificationSettings: resolveTo({ authorizationStatus: 0 }),
    getTriggerNotificationIds: resolveTo([]),
  },
  PushToken: {
    onTap: createSubscriber(),
    onToken: createSubscriber(),
    requestToken: jest.fn(),
    takeTappedNotificationId: resolveTo(null),
  },
  ReactNativeBlobUtil: {
    ...createEmitter(),
    ...withConstants(),
    fetchBlob() {},
    fetchBlobForm() {},
  },
  RNAppleAuthModule:
    Platform.OS === 'ios' ? { ...createEmitter(), isSupported: true } : null,
  RNCameraKitModule: {},
  RNCDatePicker: {
    dismiss: resolveTo(),
    open: jest.fn(() => new Promise(() => {})),
  },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    ...createEmitter(),
    configure: jest.fn(),
    getCurrentState: resolveTo({ isConnected: true }),
  },
  RNCTimePicker: {},
  RNDocumentPicker: {},
  RNFSManager: {
    ...createEmitter(),
    RNFSCachesDirectoryPath: '/cache',
    RNFSDocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    exists: resolveTo(false),
    mkdir: resolveTo(),
  },
  RNGoogleSignin: withConstants(),
  RNKeychainManager: { getGenericPasswordForOptions: resolveTo(false) },
  RNPermissions: {},
  RNShare: withConstants(),
  StoreBilling: {
    getUnfinishedTransactions: resolveTo([]),
    onTransactionUpdate: createSubscriber(),
    startObservingTransactions: jest.fn(),
  },
});

export { NativeModules };
