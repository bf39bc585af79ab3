import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '../../device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of everything that can be pressed: a slight scale and a haptic tick. */
export function Touchable({ style, onPress, disabled, role = 'button', ...props }: TouchableProps) {
  // In the browser, Pressable handles the space bar for the button role only.
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        playHaptic('tick');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keyboardProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
