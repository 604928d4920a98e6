import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from './useRefreshControl';

const END_PADDING = 32;

/** The `FlatList` of a `Screen` with `scrolls={false}`. It scrolls under the home bar and ends clear of it. */
export function ScreenList({ onRefresh, contentContainerStyle, ...listProps }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={[
        contentContainerStyle,
        { paddingBottom: insets.bottom + END_PADDING },
      ]}
      {...listProps}
    />
  );
}
