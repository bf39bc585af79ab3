import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { Screen, Skeleton } from '../components/common';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { BackActionContext } from '../components/common/ScreenHeader';
import { ScreenFocusContext } from '../hooks/useIsScreenFocused';
import { useIsWide } from '../theme/theme';
import type { ScreenName } from './areas';
import { createComponentQuery } from './lazy-components';
import { goBack } from './navigate';
import { SCREENS, type RegisteredScreen } from './screen-registry';
import { ScreenVisibility } from './ScreenVisibility';

function createScreenComponent({ name, load, menu }: RegisteredScreen): ComponentType {
  return function ScreenContainer() {
    const isFocused = useIsFocused();
    const { data: screenModule } = useQuery(createComponentQuery(name, load));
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
            <ErrorBoundary>{screenModule ? <screenModule.default /> : placeholder}</ErrorBoundary>
          </ScreenVisibility>
        </BackActionContext>
      </ScreenFocusContext>
    );
  };
}

export const SCREEN_COMPONENTS = Object.fromEntries(
  SCREENS.map((screen) => [screen.name, createScreenComponent(screen)]),
) as Record<ScreenName, ComponentType>;
