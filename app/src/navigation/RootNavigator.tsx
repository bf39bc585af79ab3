import { hasAnyRole } from '@bunkbell/core/accounts/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { queryClient } from '../services/query-client';
import { useCampStore } from '../store/camp-store';
import { usePreferencesStore } from '../store/preferences-store';
import { useIsWide } from '../theme/theme';
import { FloatingTabBar } from './FloatingTabBar';
import { createComponentQuery } from './lazy-components';
import { TABS_ROUTE_NAME } from './navigate';
import { SCREEN_COMPONENTS } from './screen-components';
import { findMenuEntry, useAccessibleScreens, useMenus, useSide, type RegisteredScreen } from './screen-registry';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

/** Opening a tab of the other side, by Account's switch or by a link, switches side. */
function adoptSideOfTab(name: string): void {
  const side = findMenuEntry(name)?.tab;
  if (side && side !== 'both') usePreferencesStore.setState({ side });
}

function TabNavigator() {
  const isWide = useIsWide();
  const { tabItems } = useMenus(useSide());
  const tabScreens = useAccessibleScreens()
    .flatMap(({ name, menu }) => (menu?.tab ? [{ name, order: menu.order }] : []))
    .sort((first, second) => first.order - second.order);
  if (tabScreens.length === 0) return null;
  return (
    <Tabs.Navigator
      initialRouteName={tabItems[0]?.name}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => adoptSideOfTab(route.name) })}
      tabBar={({ state }) =>
        !isWide && <FloatingTabBar items={tabItems} currentName={state.routes[state.index]?.name} />
      }
    >
      {tabScreens.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={SCREEN_COMPONENTS[name]} />
      ))}
    </Tabs.Navigator>
  );
}

/** Loads the code of the screens that staff and medics use in the field, so that they open without a network. */
function prefetchFieldScreens(screens: RegisteredScreen[]): void {
  for (const { name, access, load } of screens) {
    const isFieldScreen = typeof access !== 'string' && hasAnyRole(access, ['staff', 'medic']);
    if (isFieldScreen) void queryClient.prefetchQuery(createComponentQuery(name, load));
  }
}

export function RootNavigator() {
  const screens = useAccessibleScreens();
  // The device database's own code loads first, because the visible screen waits for it.
  const isCampLoading = useCampStore((camp) => camp.status === 'loading');
  useEffect(() => {
    if (!isCampLoading) prefetchFieldScreens(screens);
  }, [screens, isCampLoading]);
  const stackScreens = screens.filter((screen) => !screen.menu?.tab);
  return (
    // `lastUnhandled` opens a link that needed a sign-in as soon as the user has signed in.
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
      {stackScreens.length < screens.length && <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />}
      {stackScreens.map(({ name }) => (
        <Stack.Screen key={name} name={name} component={SCREEN_COMPONENTS[name]} />
      ))}
    </Stack.Navigator>
  );
}
