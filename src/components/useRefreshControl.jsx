import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';

/** Returns a list's `refreshControl`. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const { colors } = useAppTheme();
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
