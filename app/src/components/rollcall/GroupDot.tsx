import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

export function GroupDot({ colour }: { colour?: string }) {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colour ?? colors.softText }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: RADII.round } });
