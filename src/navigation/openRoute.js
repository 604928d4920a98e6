import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';

export const TAB_NAMES = ['Home', 'Results', 'NextSteps', 'Log'];

export const navigationRef = createNavigationContainerRef();

/** The name of the first screen in a tab's stack. */
export function getTabRootName(tabName) {
  return `${tabName}Root`;
}

/** Opens a route from anywhere. A tab opens at its first screen, which receives `params`. */
export function openRoute(name, params) {
  navigationRef.dispatch(
    TAB_NAMES.includes(name)
      ? CommonActions.navigate(name, {
          screen: getTabRootName(name),
          params,
          pop: true,
        })
      : CommonActions.navigate(name, params),
  );
}
