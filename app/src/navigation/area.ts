import type { Role } from '@bunkbell/core/accounts/roles';
import type { Profile } from '@bunkbell/core/accounts/schemas';
import type { ComponentType } from 'react';
import type { IconName } from '../components/common';
import type { Side } from '../store/preferences-store';
import type { Tone } from '../theme/colors';

export type ComponentLoader = () => Promise<{ default: ComponentType }>;

/** An icon that has an `-outline` variant, which menus show at rest. */
type MenuIconName<Name = IconName> = Name extends `${infer FilledName extends IconName}-outline` ? FilledName : never;

export type ManageSection = 'enrolment' | 'camp' | 'organisation';

export interface MenuEntry {
  getLabel: () => string;
  icon: MenuIconName;
  /** Position among all entries, lowest first. */
  order: number;
  /** Makes the screen a tab on this side. */
  tab?: Side | 'both';
  /** Lists the screen on Manage. A tab is listed only when the tab bar has no room for it. */
  manage?: { section: ManageSection; tone: Tone; getDescription: () => string };
  /** `alarm` is the red button at the bottom. Tabs are links by default, and other screens are left out. */
  sidebar?: 'link' | 'alarm';
  useBadgeCount?: () => number;
}

export interface ScreenDefinition {
  /** The URL below `/app/`. Parameters that it does not name go in the query string. */
  path: string;
  access: 'signedOut' | 'anyone' | readonly Role[];
  load: ComponentLoader;
  menu?: MenuEntry;
}

/** Everything that one area contributes to the app. Screen parameters are strings, because they live in URLs. */
export interface AppArea<ParamList = Record<string, unknown>> {
  screens: Record<keyof ParamList, ScreenDefinition>;
  /** Mounted while a user with one of `roles` is signed in. What it renders sits above the screens, or covers them. */
  runtime?: { roles: readonly Role[]; load: ComponentLoader };
  /** Resolves to false to cancel a sign-out that the user asked for. */
  confirmSignOut?: () => Promise<boolean>;
  /** Runs after a sign-out or a 401. */
  clearUserData?: (profile: Profile) => Promise<void>;
}
