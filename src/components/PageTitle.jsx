import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Text } from './Text';

/** A large title at the top of a screen's body. */
export function PageTitle({ overline, title, message }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`gap-1.5`}>
      {overline ? (
        <Text variant="overline" color="muted" style={tw`my-1`}>
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="muted">{message}</Text> : null}
    </View>
  );
}
