import { useDevicePorts } from '../../device/ports';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStrings } from '../../i18n/useStrings';
import { useNotificationPermission, usePushPort } from '../../services/emergency-notifications';
import type { Side } from '../../store/preferences-store';
import { confirmAction, Notice } from '../common';

/** Shows while notifications are off, and gives the reason for them before the system's own prompt. */
export function NotificationNotice({ side = 'team' }: { side?: Side }) {
  const t = useStrings('emergency');
  const { notifications } = useDevicePorts().alerts;
  const canReceivePush = usePushPort() !== null;
  const { permission, requestPermission } = useNotificationPermission();
  const needsSettings = permission === 'denied';
  const canEnable = permission === 'undetermined' || (needsSettings && notifications.openSettings !== undefined);

  const { runAction: enableNotifications } = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'notifications',
      title: t(`notifications.${side}.title`),
      text: t(`notifications.${side}.reason`),
      confirmLabel: t(needsSettings ? 'notifications.openSettings' : 'common:continue'),
      cancelLabel: t('notifications.notNow'),
    });
    if (isConfirmed) await (needsSettings ? notifications.openSettings?.() : requestPermission());
  });

  if (permission === undefined || permission === 'granted') return null;
  if (side === 'family') {
    // Parents also get every message by e-mail, so one who has declined is not asked again.
    const isOffered = canReceivePush && permission === 'undetermined';
    return (
      isOffered && <Notice icon="notifications" text={t('notifications.family.offer')} onPress={enableNotifications} />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text={t(`notifications.team.${canEnable ? 'off' : (permission as 'denied' | 'unsupported')}`)}
      onPress={canEnable ? enableNotifications : undefined}
    />
  );
}
