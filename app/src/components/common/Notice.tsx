import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors, useIsWide } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  /** Runs from edge to edge on a phone, for a screen's `banner`. */
  banner?: boolean;
}

export function Notice({ text, tone = 'info', icon, onPress, banner }: NoticeProps) {
  const isWide = useIsWide();
  const style = [styles.notice, banner && !isWide && styles.banner, { backgroundColor: useColors()[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={tone} />
      <Text variant="smallStrong" color={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.field,
  },
  banner: { borderRadius: 0, paddingHorizontal: SPACING.lg },
  text: { flex: 1 },
});
