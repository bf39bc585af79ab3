import { useEffect, useEffectEvent } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevicePorts } from '../../device/ports';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useStrings } from '../../i18n/useStrings';
import type { EmergencyAlert } from '../../services/emergency-alerts';
import { usePushPort } from '../../services/emergency-notifications';
import { useDisplayStore } from '../../store/display-store';
import { createStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Button, Column, GlassCard, GradientPanel, Icon, joinDetails, Row, Text } from '../common';
import { ModalWindow } from '../common/ModalWindow';
import { ToastHost } from '../common/ToastHost';
import { useAlertContent } from './useAlertContent';
import { usePressGuard } from './usePressGuard';

interface AlertProps {
  alert: EmergencyAlert;
  isSilentMode: boolean;
}

/** Sounds or vibrates while mounted, and shows a notification where no push will. */
function useAlertSignals({ alert, isSilentMode }: AlertProps): void {
  const t = useStrings('emergency');
  const { alarm, notifications } = useDevicePorts().alerts;
  const { title, text, place, isUrgent } = useAlertContent(alert);
  const push = usePushPort();
  const isAppActive = useIsAppActive();
  const { id, type, isDrill } = alert.emergency;
  const isLoud = isUrgent && type === 'evacuation' && !isSilentMode;

  const notifyInBackground = useEffectEvent(() => {
    if (isAppActive || push) return;
    const data = { screenPath: `/emergency/board/${id}`, channelId: isLoud ? 'alarm' : 'silent' } as const;
    const body = joinDetails(isDrill && t('alert.drill'), place ?? text);
    notifications.showNotification({ title, body, data }).catch(console.warn);
  });
  useEffect(() => notifyInBackground(), []);
  useEffect(() => (isLoud ? alarm.startAlarm() : alarm.vibrateOnce()), [alarm, isLoud]);
}

function AlertPanel(props: AlertProps) {
  const { alert } = props;
  const t = useStrings('emergency');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { icon, gradient, title, text, place, footnote, buttonLabel, openDestination } = useAlertContent(alert);
  const { guardStyle } = usePressGuard(true);
  useAlertSignals(props);

  async function acknowledgeAlert(): Promise<void> {
    await alert.acknowledge();
    openDestination?.();
  }

  return (
    <GradientPanel gradient={gradient} style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* Takes the keyboard focus first, so that someone who was typing does not acknowledge by accident. */}
      <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={[styles.column, styles.message]}>
        <View style={[styles.ring, styles.outerRing]}>
          <View style={[styles.ring, styles.innerRing]}>
            <Icon name={icon} size={56} color="white" />
          </View>
        </View>
        <Column role="alert" align="center" gap="sm">
          {alert.emergency.isDrill && alert.kind !== 'ended' && (
            <View style={styles.drillLabel}>
              <Text variant="heading" color="navy">
                {t('alert.drill')}
              </Text>
            </View>
          )}
          <Text variant="display" color="white" align="center" role="heading">
            {title}
          </Text>
          <Text variant="heading" color="white" align="center">
            {text}
          </Text>
        </Column>
        {place ? (
          <GlassCard>
            <Row gap="sm">
              <Icon name="location" size={24} color="paleAmber" />
              <Text variant="figure" color="white">
                {place}
              </Text>
            </Row>
          </GlassCard>
        ) : null}
        <Text color="softWhite" align="center">
          {footnote}
        </Text>
      </ScrollView>
      <View style={styles.column}>
        <Button variant="accent" label={buttonLabel} onPress={acknowledgeAlert} style={[styles.button, guardStyle]} />
      </View>
      <ToastHost position="top" />
    </GradientPanel>
  );
}

/** Covers the whole app until `alert` is acknowledged. Back and Escape do not dismiss it. */
export function AlertTakeover({ alert, isSilentMode }: Omit<AlertProps, 'alert'> & { alert?: EmergencyAlert }) {
  const t = useStrings('emergency');
  const isOpen = alert !== undefined;
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    useDisplayStore.setState({ areModalsSuspended: true });
    return () => useDisplayStore.setState({ areModalsSuspended: false });
  }, [isOpen]);

  return (
    <ModalWindow label={t('title')} isOpen={isOpen} slidesUp={false} onDismiss={() => undefined}>
      {alert ? (
        <AlertPanel key={`${alert.kind}:${alert.emergency.id}`} alert={alert} isSilentMode={isSilentMode} />
      ) : (
        <View />
      )}
    </ModalWindow>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { flex: 1 },
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  column: { width: '100%', maxWidth: SIZES.dialog, alignSelf: 'center', padding: SPACING.xxl },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  outerRing: { width: 168, height: 168, backgroundColor: colors.glow },
  innerRing: { width: 120, height: 120, backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassLine },
  drillLabel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.white,
  },
  button: { minHeight: 68 },
}));
