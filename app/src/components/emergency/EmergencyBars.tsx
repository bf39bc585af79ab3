import { findBoardEmergency } from '@bunkbell/core/emergency/emergency';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import {
  useBoardCounts,
  useEmergencies,
  useOngoingEmergencies,
  useSessionRoster,
  type LocalEmergency,
} from '../../services/emergency';
import { useIsBoardLive } from '../../services/emergency-channel';
import { GRADIENTS, type ColorName } from '../../theme/colors';
import { useColors, useIsWide } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { Icon, joinDetails, Text, Touchable, type IconName } from '../common';
import { openBoard, useOpenBoardId } from './board-navigation';
import { getEmergencyTitle, TYPE_STYLES } from './describe-emergency';

interface BarProps {
  icon: IconName;
  text: string;
  color: ColorName;
  backgroundColor: string;
  onPress: () => void;
}

function Bar({ icon, text, color, backgroundColor, onPress }: BarProps) {
  return (
    <Touchable onPress={onPress} style={[styles.bar, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

function BoardBar({ emergency, namesSession }: { emergency: LocalEmergency; namesSession: boolean }) {
  const t = useStrings('emergency');
  const counts = useBoardCounts(emergency);
  const roster = useSessionRoster(emergency.sessionId);
  const isLive = useIsBoardLive(emergency.id);
  const { icon, gradient } = TYPE_STYLES[emergency.type];
  const text = joinDetails(
    getEmergencyTitle(emergency),
    namesSession && roster?.session.name,
    isLive ? t('bar.unaccounted', { count: counts.unaccounted }) : t('bar.notLive'),
  );
  return (
    <Bar
      icon={icon}
      text={text}
      color="white"
      backgroundColor={GRADIENTS[gradient][1]}
      onPress={() => openBoard(emergency.id)}
    />
  );
}

/** Above every screen: the way back to each board, and to the roll calls that await a decision. */
export function EmergencyBars() {
  const t = useStrings('emergency');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const emergencies = useEmergencies();
  const ongoingEmergencies = useOngoingEmergencies();
  const openEmergency = findBoardEmergency(emergencies, useOpenBoardId());
  const otherEmergencies = ongoingEmergencies.filter((emergency) => emergency !== openEmergency);
  const pendingCount = useHasRole('coordinator') ? emergencies.filter(({ status }) => status === 'pending').length : 0;

  if (otherEmergencies.length === 0 && pendingCount === 0) return null;
  return (
    <View role="region" aria-label={t('title')} style={{ paddingTop: isWide ? 0 : insets.top }}>
      {otherEmergencies.map((emergency) => (
        <BoardBar key={emergency.id} emergency={emergency} namesSession={ongoingEmergencies.length > 1} />
      ))}
      {pendingCount > 0 && (
        <Bar
          icon="megaphone"
          text={t('bar.pending', { count: pendingCount })}
          color="navy"
          backgroundColor={colors.amber}
          onPress={() => openScreen('Emergency')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
});
