import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme/theme';

const WIDTH = 390;
const HEIGHT = 150;
const PINE_PATH = 'M0-62 13-41H7L18-23H10L21-4H3V6H-3V-4H-21L-10-23H-18L-7-41H-13Z';
const PINE_TRANSFORMS = [
  'translate(34 122)',
  'translate(74 118) scale(0.72)',
  'translate(318 122) scale(0.76)',
  'translate(358 120) scale(1.06)',
];
const STARS = [
  { cx: 28, cy: 22, r: 1 },
  { cx: 112, cy: 36, r: 1.3 },
  { cx: 156, cy: 14, r: 0.9 },
  { cx: 252, cy: 26, r: 1.2 },
  { cx: 366, cy: 12, r: 1 },
];

/** A lit tent among pines, under the moon. It fills the width of its parent. */
export function NightScene() {
  const { amber, paleAmber, navy, glass, softWhite } = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={softWhite} opacity={0.6} />
        ))}
        <Circle cx={318} cy={26} r={16} fill={paleAmber} />
        <Path d="M0 92 70 40l58 44 66-58 72 66 52-34 72 48v44H0Z" fill={glass} />
        <Path d="M0 120c60-18 130-20 195-9s130 14 195-7v47H0Z" fill={navy} />
        {PINE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={PINE_PATH} transform={transform} fill={navy} />
        ))}
        <Path d="M200 66l40 58h-80Z" fill={amber} />
        <Path d="M200 90l12 34h-24Z" fill={navy} opacity={0.55} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
