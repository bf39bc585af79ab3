import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/common';
import { PrimaryFill } from '../components/common/Gradient';
import { createStyles, useThemeName } from '../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '../theme/tokens';
import { MenuBadge } from './MenuBadge';
import { openScreen } from './navigate';
import type { MenuItem } from './screen-registry';

export function FloatingTabBar({ items, currentName }: { items: MenuItem[]; currentName: string | undefined }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const blurTint = useThemeName() === 'dark' ? 'systemThickMaterialDark' : 'systemThickMaterialLight';
  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, SPACING.md) }]}>
      {Platform.OS === 'ios' && (
        <BlurView intensity={100} tint={blurTint} style={[StyleSheet.absoluteFill, styles.blur]} />
      )}
      {items.map(({ name, icon, getLabel, useBadgeCount }) => {
        const isSelected = name === currentName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openScreen(name)}
            style={styles.tab}
          >
            <View style={styles.pill}>
              {isSelected && <PrimaryFill />}
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={isSelected ? 'white' : 'softText'} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'brand' : 'softText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {getLabel()}
            </Text>
            {useBadgeCount && <MenuBadge useCount={useBadgeCount} style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: SIZES.tabBar,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    borderRadius: RADII.tabBar,
    backgroundColor: Platform.OS === 'ios' ? undefined : colors.tabBar,
    boxShadow: SHADOWS.floating,
  },
  blur: { borderRadius: RADII.tabBar, overflow: 'hidden' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 50,
    height: 36,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: SPACING.xs, left: '50%', marginLeft: SPACING.sm },
}));
