import { View } from 'react-native';
import { ListCard, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

/** A card of `{ label, value }` rows. */
export function FactList({ facts }) {
  const { tw } = useAppTheme();
  return (
    <ListCard>
      {facts.map(({ label, value }, index) => (
        <View key={index} style={tw`gap-0.5 py-3`}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable weight="medium">
            {value}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}
