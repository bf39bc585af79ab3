import { CommonActions, type NavigationState } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { ScrollView } from 'react-native';
import { Button, GradientPanel, Icon, Logo, Row, Text, Touchable } from '../components/common';
import { useStrings } from '../i18n/useStrings';
import { createStyles } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { APP_AREAS } from './areas';
import { MenuBadge } from './MenuBadge';
import { navigationRef, openScreen } from './navigate';
import { findMenuEntry, useMenus, useSide, type MenuItem } from './screen-registry';

/** Closes detail screens and forms, and keeps earlier sidebar screens below for the browser's Back. */
function openMenuItem({ name, tab }: MenuItem): void {
  const state = navigationRef.getRootState();
  if (tab || !state) return openScreen(name);
  const keptRoutes = state.routes.filter(
    (route, index) => index === 0 || (route.name !== name && findMenuEntry(route.name)?.sidebar),
  );
  // The state keeps its key. With a new one, the browser's history entry would be replaced instead of added to.
  const routes = [...keptRoutes, { name, key: randomUUID() }];
  navigationRef.dispatch(CommonActions.reset({ ...state, index: keptRoutes.length, routes }));
}

/** The names of the open screens, from the bottom of the stack, with the current tab in place of the tab navigator. */
function listOpenScreenNames(state: NavigationState | undefined): string[] {
  return (state?.routes ?? []).map((route) => route.state?.routes[route.state.index ?? 0]?.name ?? route.name);
}

/** The sidebar item that the open screens belong to: their own, or else one of their area, or else Manage or the tab. */
function findCurrentItem(items: MenuItem[], [tabName, ...screenNames]: string[]): MenuItem | undefined {
  const [firstScreenName] = screenNames;
  const topmostItem = screenNames.flatMap((screenName) => items.filter(({ name }) => name === screenName)).at(-1);
  const area = APP_AREAS.find(({ screens }) => firstScreenName !== undefined && firstScreenName in screens);
  const areaItems = items.filter(({ name }) => area && name in area.screens);
  const isManageScreen = firstScreenName !== undefined && findMenuEntry(firstScreenName)?.manage !== undefined;
  return (
    topmostItem ??
    areaItems.find(({ name }) => name === tabName) ??
    areaItems[0] ??
    items.find(({ name }) => isManageScreen && name === 'Manage') ??
    items.find(({ name }) => name === tabName)
  );
}

export function Sidebar({ navigationState }: { navigationState: NavigationState | undefined }) {
  const t = useStrings('common');
  const styles = useStyles();
  const { sidebarItems } = useMenus(useSide());
  const alarmItem = sidebarItems.find((item) => item.sidebar === 'alarm');
  const linkItems = sidebarItems.filter((item) => item !== alarmItem);
  const currentName = findCurrentItem(sidebarItems, listOpenScreenNames(navigationState))?.name;

  return (
    <GradientPanel role="navigation" style={styles.sidebar}>
      <Row style={styles.brand}>
        <Logo size={36} />
        <Text variant="figure" color="white">
          {t('appName')}
        </Text>
      </Row>
      <ScrollView>
        {linkItems.map((item) => {
          const isCurrent = item.name === currentName;
          const color = isCurrent ? 'white' : 'softWhite';
          return (
            <Touchable
              key={item.name}
              aria-current={isCurrent && 'page'}
              onPress={() => openMenuItem(item)}
              style={[styles.link, isCurrent && styles.currentLink]}
            >
              <Icon name={isCurrent ? item.icon : `${item.icon}-outline`} color={color} />
              <Text variant="strong" color={color} style={styles.label}>
                {item.getLabel()}
              </Text>
              {item.useBadgeCount && <MenuBadge useCount={item.useBadgeCount} />}
            </Touchable>
          );
        })}
      </ScrollView>
      {alarmItem && (
        <Button
          variant="danger"
          icon={alarmItem.icon}
          label={alarmItem.getLabel()}
          onPress={() => openMenuItem(alarmItem)}
        />
      )}
    </GradientPanel>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { width: SIZES.sidebar, paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.xxl, gap: SPACING.xl },
  brand: { paddingHorizontal: SPACING.sm + 2 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.field,
  },
  currentLink: { backgroundColor: colors.glass },
  label: { flex: 1 },
}));
