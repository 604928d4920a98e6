import { createNativeStackNavigator } from '@react-navigation/native-stack';

const NativeStack = createNativeStackNavigator();

/** A native stack that starts at the first of `routes`. */
export function RouteStack({ routes }) {
  return (
    <NativeStack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, component, options, layout }) => (
        <NativeStack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          layout={layout}
        />
      ))}
    </NativeStack.Navigator>
  );
}
