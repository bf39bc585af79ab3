import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, type ComponentType } from 'react';
import { Screen, Skeleton } from '../components/common';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { BackActionContext } from '../components/common/ScreenHeader';
import { ScreenFocusContext } from '../hooks/useIsScreenFocused';
import { useIsWide } from '../theme/theme';
import type { ScreenName } from './areas';
import { goBack } from './navigate';
import { SCREENS, type RegisteredScreen } from './screen-registry';
import { ScreenVisibility } from './ScreenVisibility';

function createScreenComponent({ load, menu }: RegisteredScreen): ComponentType {
  const LazyScreen = lazy(load);
  return function ScreenContainer() {
    const isFocused = useIsFocused();
    const isWide = useIsWide();
    const isTopLevel = menu?.tab !== undefined || (isWide && menu?.sidebar !== undefined);
    const placeholder = (
      <Screen title={menu?.getLabel() ?? ' '}>
        <Skeleton />
      </Screen>
    );
    return (
      <ScreenFocusContext value={isFocused}>
        <BackActionContext value={isTopLevel ? undefined : goBack}>
          <ScreenVisibility>
            <ErrorBoundary>
              <Suspense fallback={placeholder}>
                <LazyScreen />
              </Suspense>
            </ErrorBoundary>
          </ScreenVisibility>
        </BackActionContext>
      </ScreenFocusContext>
    );
  };
}

export const SCREEN_COMPONENTS = Object.fromEntries(
  SCREENS.map((screen) => [screen.name, createScreenComponent(screen)]),
) as Record<ScreenName, ComponentType>;
