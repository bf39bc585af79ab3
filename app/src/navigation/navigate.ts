import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenParamList } from './areas';
import { findMenuEntry } from './screen-registry';

export const TABS_ROUTE_NAME = 'Tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParamList[Name]
  ? [params?: ScreenParamList[Name]]
  : [params: ScreenParamList[Name]];

/** Opens any screen from anywhere. A tab closes the screens above it. */
export function openScreen<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  const isTab = findMenuEntry(name)?.tab !== undefined;
  navigationRef.dispatch(
    isTab
      ? CommonActions.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params),
  );
}

/** Opens a screen in place of the current one, which Back then skips. Neither may be a tab. */
export function replaceScreen<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) return navigationRef.goBack();
  const [firstRouteName = TABS_ROUTE_NAME] = navigationRef.getRootState()?.routeNames ?? [];
  navigationRef.resetRoot({ routes: [{ name: firstRouteName }] });
}

export function useScreenParams<Name extends ScreenName>(): NonNullable<ScreenParamList[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParamList[Name]>;
}
