import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../context/AppThemeContext';
import { useRefreshControl } from './useRefreshControl';

const END_PADDING = 32;

/** The `FlatList` of a `Screen` with `scrolls={false}`. It spans the gutters, and scrolls under the home bar. */
export function ScreenList({ onRefresh, contentContainerStyle, ...listProps }) {
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={tw`-mx-4 flex-1`}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={[
          tw`px-4`,
          contentContainerStyle,
          { paddingBottom: insets.bottom + END_PADDING },
        ]}
        {...listProps}
      />
    </View>
  );
}
