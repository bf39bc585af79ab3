import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { Icon } from '../common';

export function GroupTile({ colour }: { colour: string }) {
  return (
    <View style={[styles.tile, { backgroundColor: colour }]}>
      <Icon name="flag" size={18} color="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, borderRadius: RADII.field, alignItems: 'center', justifyContent: 'center' },
});
