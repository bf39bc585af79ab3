import { hasAnyRole, type Role } from '@bunkbell/core/accounts/roles';
import { usePreferencesStore, type Side } from '../store/preferences-store';
import { useSignInStore } from '../store/sign-in-store';
import type { MenuEntry, ScreenDefinition } from './area';
import { APP_AREAS, type ScreenName } from './areas';

const MAX_TAB_COUNT = 5;

export type RegisteredScreen = ScreenDefinition & { name: ScreenName };
export type MenuItem = MenuEntry & { name: ScreenName };

export const SCREENS: RegisteredScreen[] = APP_AREAS.flatMap((area) =>
  Object.entries(area.screens).map(([name, screen]) => ({ ...screen, name: name as ScreenName })),
);

export function findMenuEntry(name: string): MenuEntry | undefined {
  return SCREENS.find((screen) => screen.name === name)?.menu;
}

/** `roles` is undefined while signed out. */
function canOpenScreen({ access }: ScreenDefinition, roles: Role[] | undefined): boolean {
  if (access === 'anyone') return true;
  if (access === 'signedOut') return roles === undefined;
  return roles !== undefined && hasAnyRole(roles, access);
}

export function useAccessibleScreens(): RegisteredScreen[] {
  const roles = useSignInStore((state) => state.signIn?.profile.user.roles);
  return SCREENS.filter((screen) => canOpenScreen(screen, roles));
}

/** The preferred side, where the user's roles allow it. */
export function useSide(): Side {
  const roles = useSignInStore((state) => state.signIn?.profile.user.roles) ?? [];
  const preferredSide = usePreferencesStore((preferences) => preferences.side);
  if (!roles.includes('parent')) return 'team';
  return roles.length === 1 ? 'family' : preferredSide;
}

/** The user's entries for the tab bar, the sidebar and the Manage screen on `side`. */
export function useMenus(side: Side) {
  const items = useAccessibleScreens()
    .flatMap(({ name, menu }): MenuItem[] => (menu ? [{ ...menu, name }] : []))
    .filter(({ tab = 'team' }) => tab === side || tab === 'both')
    .sort((first, second) => first.order - second.order);
  const allTabs = items.filter((item) => item.tab);
  const tabItems = allTabs.length > MAX_TAB_COUNT ? allTabs.filter((item) => !item.manage) : allTabs;
  return {
    tabItems,
    sidebarItems: items.filter((item) => item.tab ?? item.sidebar),
    manageItems: items.filter((item) => item.manage && !tabItems.includes(item)),
  };
}
