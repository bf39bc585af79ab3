import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStrings } from '../../i18n/useStrings';
import { refreshQueries } from '../../services/query-client';
import { syncNow } from '../../services/sync';
import { useConnectionStore } from '../../store/connection-store';
import { createStyles, useIsWide } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { Notice } from './Notice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

// Below this height, in lines of unscaled text, a pinned hero would leave too little room for the content.
const MIN_HEIGHT_FOR_PINNED_HERO = 700;

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** `Notice`s with `banner`, below the header. It replaces the default offline notice. */
  banner?: ReactNode;
  /** Keeps a header with a `hero` in view while the content scrolls. One without a hero always stays. */
  pinsHero?: boolean;
  /** A row of buttons, fixed to the bottom edge. */
  footer?: ReactNode;
  /** Lets tables and dashboards use the whole width of a wide screen. */
  fullWidth?: boolean;
}

export interface ScreenLayout {
  /** Render it first in the scrolling content. It is null while the header is pinned. */
  scrollingHeader: ReactElement | null;
  /** Centres content and gives it the screen's side margins. */
  columnStyle: ViewStyle;
  scrollProps: Pick<
    ScrollViewProps,
    'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'removeClippedSubviews' | 'tabIndex'
  >;
}

/** The header, banner, footer and insets around any scroll view. Most screens use `Screen` or `ListScreen`. */
export function ScreenFrame(props: ScreenFrameProps & { renderContent: (layout: ScreenLayout) => ReactNode }) {
  const { header, banner, pinsHero, footer, fullWidth, renderContent, ...headerProps } = props;
  const t = useStrings('common');
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { height, fontScale } = useWindowDimensions();
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const refresh = useAsyncAction(() => Promise.all([refreshQueries(), syncNow()]));
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWide;

  const bottomInset = Math.max(insets.bottom, SPACING.md) + (hasTabBar ? SIZES.tabBar + SPACING.md : 0);
  const isHeaderPinned = pinsHero ? height / fontScale >= MIN_HEIGHT_FOR_PINNED_HERO : !header && !headerProps.hero;
  const columnStyle: ViewStyle = {
    width: '100%',
    alignSelf: 'center',
    maxWidth: fullWidth ? SIZES.full : SIZES.readable,
    paddingHorizontal: isWide ? SPACING.xxl : SPACING.lg,
  };
  const headerBlock = (
    <Column gap={isWide ? 'md' : 'none'} style={isWide && columnStyle}>
      {header ?? <ScreenHeader {...headerProps} />}
      {banner ??
        (!isServerReachable && <Notice banner tone="warning" icon="cloud-offline" text={t('errors.staleData')} />)}
    </Column>
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.screen}>
      {isHeaderPinned && headerBlock}
      {renderContent({
        scrollingHeader: isHeaderPinned ? null : headerBlock,
        columnStyle,
        scrollProps: {
          tabIndex: 0,
          keyboardShouldPersistTaps: 'handled',
          // Android lists clip by default, which takes the focus from a field and closes a sheet that scrolls out of view.
          removeClippedSubviews: false,
          contentContainerStyle: { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
          refreshControl: <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.runAction} />,
        },
      })}
      {!isHeaderPinned && !isWide && <View style={[styles.statusBarScrim, { height: insets.top }]} />}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <Row style={columnStyle}>{footer}</Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.navy, opacity: 0.7 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
}));
