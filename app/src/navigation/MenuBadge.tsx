import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../components/common';
import { createStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';

const MAX_SHOWN_COUNT = 99;

export function MenuBadge({ useCount, style }: { useCount: () => number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const count = useCount();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="navy" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.amber,
  },
}));
