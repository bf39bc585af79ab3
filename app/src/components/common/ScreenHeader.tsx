import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n/useStrings';
import type { GradientName } from '../../theme/colors';
import { useIsWide } from '../../theme/theme';
import { RADII, SIZES, SPACING, TEXT_VARIANTS, type TextVariant } from '../../theme/tokens';
import { Button, IconButton } from './Button';
import { GradientPanel } from './Gradient';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

// The average width of a title's character, as a fraction of its font size.
const CHARACTER_WIDTH_RATIO = 0.56;

/** The largest variant in which `title` fits on one line, or else the smallest. */
function chooseTitleVariant(title: string, availableWidth: number): TextVariant {
  const fitsOnOneLine = (variant: TextVariant) =>
    title.length * TEXT_VARIANTS[variant].fontSize * CHARACTER_WIDTH_RATIO <= availableWidth;
  return (['title', 'figure'] as const).find(fitsOnOneLine) ?? 'heading';
}

/** The current screen's default Back action. Top-level screens have none. */
export const BackActionContext = createContext<(() => void) | undefined>(undefined);

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  primary?: boolean;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  gradient?: GradientName;
  /** Round icon buttons on a phone, where two fit, and labelled buttons on a wide screen. */
  actions?: (HeaderAction | false)[];
  /** White content on the gradient, below the title: a `GlassCard`, a progress bar. */
  hero?: ReactNode;
  /** Replaces the default Back action. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, gradient, actions = [], hero, onBack }: ScreenHeaderProps) {
  const t = useStrings('common');
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const defaultBackAction = useContext(BackActionContext);
  const backAction = onBack ?? defaultBackAction;
  const visibleActions = actions.filter((action) => action !== false);
  const buttonsWidth = (visibleActions.length + (backAction ? 1 : 0)) * (SIZES.touchTarget + SPACING.md);
  const titleVariant = chooseTitleVariant(title, useWindowDimensions().width - 2 * SPACING.xl - buttonsWidth);

  function renderAction({ primary, ...action }: HeaderAction) {
    if (isWide) return <Button key={action.label} compact variant={primary ? 'primary' : 'outline'} {...action} />;
    return <IconButton key={action.label} variant={primary ? 'accent' : 'glass'} {...action} />;
  }

  const titleRow = (
    <Row style={styles.titleRow}>
      {backAction && (
        <IconButton variant={isWide ? 'outline' : 'glass'} icon="arrow-back" label={t('back')} onPress={backAction} />
      )}
      <Column grow gap="none">
        <Text variant={titleVariant} color={isWide ? 'text' : 'white'} role="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color={isWide ? 'softText' : 'softWhite'}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="sm">{visibleActions.map(renderAction)}</Row>
    </Row>
  );

  if (!isWide) {
    return (
      <GradientPanel
        gradient={gradient}
        style={[styles.phoneHeader, { paddingTop: Math.max(insets.top + SPACING.md, SPACING.xxl) }]}
      >
        {titleRow}
        {hero}
      </GradientPanel>
    );
  }
  return (
    <Column gap="lg" style={styles.wideHeader}>
      {titleRow}
      {hero ? (
        <GradientPanel gradient={gradient} style={styles.wideHero}>
          {hero}
        </GradientPanel>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: SIZES.touchTarget },
  phoneHeader: { padding: SPACING.xl, gap: SPACING.lg },
  wideHeader: { paddingTop: SPACING.xxl },
  wideHero: { padding: SPACING.xl, gap: SPACING.lg, borderRadius: RADII.sheet },
});
