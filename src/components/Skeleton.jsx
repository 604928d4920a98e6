import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { ListCard } from './Card';

export function Skeleton({ width = '100%', height = 14, radius = 8, style }) {
  const { tw } = useAppTheme();
  return (
    <View
      style={[tw`bg-border`, { width, height, borderRadius: radius }, style]}
    />
  );
}

/** The shape of a `ListCard` of `ListRow`s. */
export function SkeletonList({ rowCount = 4 }) {
  const { tw } = useAppTheme();
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={tw`flex-row items-center gap-3 py-3`}>
          <Skeleton width={40} height={40} radius={12} />
          <View style={tw`flex-1 gap-2`}>
            <Skeleton width="55%" />
            <Skeleton width="35%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
