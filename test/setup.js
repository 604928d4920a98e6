import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import './reactNative';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
// Auto-batching notifies components on the next animation frame, which is outside `act`.
jest.mock('@reduxjs/toolkit', () => {
  const toolkit = jest.requireActual('@reduxjs/toolkit');
  const enhancers = getDefaultEnhancers =>
    getDefaultEnhancers({ autoBatch: false });
  return {
    ...toolkit,
    configureStore: options =>
      toolkit.configureStore({ ...options, enhancers }),
  };
});

// The first render of a file transforms React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 10000 });
