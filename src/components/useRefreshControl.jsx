import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Returns a list's `refreshControl`. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.muted}
        colors={[colors.action]}
      />
    )
  );
}
