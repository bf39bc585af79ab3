import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { getServerUrl } from '../api/client';
import { navigationRef, TABS_ROUTE_NAME } from './navigate';
import { SCREENS, type RegisteredScreen } from './screen-registry';

function mapPaths(screens: RegisteredScreen[]): Record<string, string> {
  return Object.fromEntries(screens.map((screen) => [screen.name, screen.path]));
}

const LINKING_CONFIG = {
  path: 'app',
  // A screen opened by a link gets the tabs below it, so that Back has somewhere to go.
  initialRouteName: TABS_ROUTE_NAME,
  screens: {
    [TABS_ROUTE_NAME]: { screens: mapPaths(SCREENS.filter((screen) => screen.menu?.tab)) },
    ...mapPaths(SCREENS.filter((screen) => !screen.menu?.tab)),
  },
} as NonNullable<LinkingOptions<ParamListBase>['config']>;

export function createLinkingOptions(): LinkingOptions<ParamListBase> {
  return { prefixes: ['bunkbell://', getServerUrl()], config: LINKING_CONFIG };
}

/** Opens the screen at a path below `/app`, such as a notification's `/messages/{id}`. */
export function openScreenPath(screenPath: string): void {
  const state = getStateFromPath(`/app${screenPath}`, LINKING_CONFIG);
  const action = state && getActionFromState(state, LINKING_CONFIG);
  if (action) navigationRef.dispatch(action);
}
