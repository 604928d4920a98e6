import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../src/context/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createEnvironment } from './environment';

export * from './cannedApi';

/** Renders the whole app with its real navigators. Options are those of `createEnvironment`. */
export async function renderApp(options) {
  const environment = await createEnvironment(options);
  render(
    <AppProviders {...environment}>
      <RootNavigator />
    </AppProviders>,
  );
  await act(async () => {});
  return environment;
}
