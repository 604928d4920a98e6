import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Touchable } from './Touchable';

/** A bordered surface; a button when it has `onPress`. */
export function Card({ style, ...containerProps }) {
  const { tw } = useAppTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[tw`rounded-2xl border border-border bg-card p-4`, style]}
      {...containerProps}
    />
  );
}

export function Divider({ style }) {
  const { tw } = useAppTheme();
  return <View style={[tw`h-px bg-border`, style]} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children, style }) {
  const { tw } = useAppTheme();
  return (
    <Card style={[tw`py-0.5`, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
