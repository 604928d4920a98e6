/** Adjusts React Native's Jest mocks where they cause console warnings that a phone does not. */
const ReactNative = require('react-native');

const BATCHING_PERIOD_MS = 60 * 60 * 1000;

// The mock reports version 1000, which sends the drawer library to a deprecated API.
const { major, minor } = ReactNative.ReactNativeVersion;
Object.assign(ReactNative.Platform.constants.reactNativeVersion, {
  major,
  minor,
});

// Without layout events, a list's batching timer only sets state outside `act`.
const { FlatList } = ReactNative;
function UnbatchedFlatList(listProps) {
  return (
    <FlatList updateCellsBatchingPeriod={BATCHING_PERIOD_MS} {...listProps} />
  );
}
// Not a spy, because some test files restore all mocks.
Object.defineProperty(ReactNative, 'FlatList', { value: UnbatchedFlatList });
