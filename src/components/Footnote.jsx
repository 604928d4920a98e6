import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';

export function Footnote({ icon: Icon, children }) {
  const { tw, colors } = useAppTheme();
  return (
    <View style={tw`flex-row gap-2 px-1`}>
      <Icon size={16} color={colors.muted} />
      <Text variant="caption" color="muted" style={tw`flex-1`}>
        {children}
      </Text>
    </View>
  );
}
