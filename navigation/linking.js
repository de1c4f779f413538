import { getStateFromPath } from '@react-navigation/native';
import { STACK_ROUTES, TAB_ROUTES, TABS_ROUTE_NAME } from './routes';

const getPaths = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
const createTabsRoute = (tab) => ({ name: TABS_ROUTE_NAME, state: { routes: [{ name: tab }] } });

const config = {
  screens: { [TABS_ROUTE_NAME]: { screens: getPaths(TAB_ROUTES) }, ...getPaths(STACK_ROUTES) },
};

function matchRoute(path) {
  try {
    return getStateFromPath(path, config)?.routes[0];
  } catch {
    // Malformed percent-encoding throws a URIError.
    return undefined;
  }
}

/** Returns the whole navigation state for `path`: a tab, or a screen over its tab. A bad path gives Home. */
export function getStateForPath(path) {
  const route = matchRoute(path);
  if (route?.name === TABS_ROUTE_NAME) return { routes: [route] };

  const { tab, isValid = () => true } = STACK_ROUTES[route?.name] ?? {};
  return { routes: tab && isValid(route.params) ? [createTabsRoute(tab), route] : [createTabsRoute('Home')] };
}

export const linking = {
  prefixes: ['aasal://'],
  config,
  getStateFromPath: getStateForPath,
  // With no action, a link that arrives while the app runs replaces the state, as it does at a cold start.
  getActionFromState: () => undefined,
};
