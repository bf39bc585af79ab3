import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ColorName, Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** A tinted icon tile. For anything else, such as an avatar, use `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Content below the subtitle, such as pills. */
  children?: ReactNode;
  /** Static content at the end of the row, such as an amount. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its pressable area. */
  controls?: ReactNode;
  /** Makes the row a button. A returned promise is handled as in `Button`. */
  onPress?: () => unknown;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  children,
  trailing,
  controls,
  onPress,
}: ListRowProps) {
  const { runAction, isRunning } = useAsyncAction(() => onPress?.());
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column grow style={styles.text}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="softText">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={runAction} style={styles.content}>
          {content}
          {isRunning ? <ActivityIndicator aria-hidden /> : !controls && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {controls}
    </Row>
  );
}

/** A label with its value, for read-only details in a `CardList`. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.detail}>
      <Text color="softText">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Row>
  );
}

/** Joins the parts of a subtitle that are present. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  text: { gap: 2 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end' },
  detail: { paddingVertical: SPACING.md, columnGap: SPACING.lg },
});
