import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { QueryState } from '../../services/api-hooks';
import { SPACING } from '../../theme/tokens';
import { QueryPlaceholder } from './QueryView';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A scrolling screen. Its children are stacked with the standard gap. */
export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & { children?: ReactNode; scrollRef?: Ref<ScrollView> }) {
  return (
    <ScreenFrame
      {...frameProps}
      renderContent={({ scrollingHeader, columnStyle, scrollProps }) => (
        <ScrollView ref={scrollRef} {...scrollProps}>
          {scrollingHeader}
          <View style={[columnStyle, styles.content]}>{children}</View>
        </ScrollView>
      )}
    />
  );
}

/** What a screen returns while the query that its header or footer needs has no data. */
export function PendingScreen({ query, ...frameProps }: ScreenFrameProps & { query: QueryState<unknown> }) {
  return (
    <Screen {...frameProps}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.lg, gap: SPACING.md + 2 } });
