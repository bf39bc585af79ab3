import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/tokens';
import { Text } from './Text';

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

function getAvatarColor(name: string): string | undefined {
  const characterSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[characterSum % AVATAR_COLORS.length];
}

export function Avatar({ name, imageUri, size = 42 }: { name: string; imageUri?: string; size?: number }) {
  const fontSize = Math.max(12, size * 0.36);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}>
      <Text variant="heading" color="navy" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {getInitials(name)}
      </Text>
      {imageUri ? (
        <Image source={imageUri} alt="" accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
