import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** A native stack that starts at the first of `routes`. */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, component, options, layout }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={layout}
        />
      ))}
    </Stack.Navigator>
  );
}
