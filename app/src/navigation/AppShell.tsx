import { DarkTheme, DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinDetails } from '../components/common';
import { ConfirmDialogHost } from '../components/common/ConfirmDialog';
import { ToastHost } from '../components/common/ToastHost';
import { ReleaseNotice } from '../components/operations/ReleaseNotice';
import { useSignInStore } from '../store/sign-in-store';
import { COLORS } from '../theme/colors';
import { createStyles, useIsWide, useThemeName } from '../theme/theme';
import { AreaRuntimes } from './AreaRuntimes';
import { createLinkingOptions } from './linking';
import { navigationRef } from './navigate';
import { RootNavigator } from './RootNavigator';
import { findMenuEntry } from './screen-registry';
import { Sidebar } from './Sidebar';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.ground } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.ground } },
};

function formatDocumentTitle(_options: unknown, route: { name: string } | undefined): string {
  return joinDetails(route && findMenuEntry(route.name)?.getLabel(), t('appName'));
}

export function AppShell() {
  const styles = useStyles();
  const themeName = useThemeName();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSignInStore((state) => state.signIn !== null);
  const [linking] = useState(createLinkingOptions);
  const [navigationState, setNavigationState] = useState<NavigationState>();
  const readNavigationState = () => setNavigationState(navigationRef.getRootState());

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={NAVIGATION_THEMES[themeName]}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={readNavigationState}
      onStateChange={readNavigationState}
    >
      <StatusBar style="light" />
      <View
        style={[
          styles.shell,
          { paddingTop: isWide ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {/* Runtimes may navigate, so they wait for the navigator. */}
        {navigationState && <AreaRuntimes />}
        <ReleaseNotice />
        <View style={styles.body}>
          {isWide && isSignedIn && <Sidebar navigationState={navigationState} />}
          {/* Insets are measured again here, because a runtime's bar may already cover the status bar. */}
          <SafeAreaProvider role="main">
            <RootNavigator />
          </SafeAreaProvider>
        </View>
        <ConfirmDialogHost />
        <ToastHost position="bottom" />
      </View>
    </NavigationContainer>
  );
}

const useStyles = createStyles((colors) => ({
  shell: { flex: 1, overflow: 'hidden', backgroundColor: colors.navy },
  body: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
}));
