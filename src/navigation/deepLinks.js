import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import {
  routeOpened,
  routeRequested,
  selectPendingRoute,
} from '../store/pendingRoute';
import { openRoute } from './openRoute';

const URL_PREFIX = 'markwell://';

/** Returns the `{ name, params }` of the route whose `path` matches `url`, or null. */
export function parseDeepLink(url, routes) {
  if (!url?.startsWith(URL_PREFIX)) {
    return null;
  }
  const screens = Object.fromEntries(
    routes.filter(route => route.path).map(route => [route.name, route.path]),
  );
  const route = getStateFromPath(url.slice(URL_PREFIX.length), { screens })
    ?.routes[0];
  return route && route.name in screens
    ? { name: route.name, params: route.params }
    : null;
}

/** Stores each incoming link as the pending route, so that it survives sign-in. */
export function useDeepLinks(routes) {
  const dispatch = useDispatch();
  const { links } = useServices();

  useEffect(() => {
    function handleUrl(url) {
      const route = parseDeepLink(url, routes);
      if (route) {
        dispatch(routeRequested(route));
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [dispatch, links, routes]);
}

/** Opens the pending route if it is one of `routes`, and discards it otherwise. */
export function usePendingRoute(routes) {
  const dispatch = useDispatch();
  const pendingRoute = useSelector(selectPendingRoute);

  useEffect(() => {
    if (!pendingRoute) {
      return undefined;
    }
    // Nested navigators register with the container after this effect runs.
    const timer = setTimeout(() => {
      dispatch(routeOpened());
      if (routes.some(route => route.name === pendingRoute.name)) {
        openRoute(pendingRoute.name, pendingRoute.params);
      }
    });
    return () => clearTimeout(timer);
  }, [dispatch, pendingRoute, routes]);
}
