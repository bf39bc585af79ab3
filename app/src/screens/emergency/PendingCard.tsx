import { isOngoing } from '@bunkbell/core/emergency/emergency';
import { canStartFrom, findAddTarget } from '@bunkbell/core/emergency/join-rules';
import { Button, Card, Column, confirmAction, joinDetails, ListRow, Text } from '../../components/common';
import { openBoard } from '../../components/emergency/board-navigation';
import { getEmergencyName, getEmergencyTitle, findStaffName } from '../../components/emergency/describe-emergency';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useBoard, useEmergencies, useSessionRoster, type LocalEmergency } from '../../services/emergency';
import {
  canCarryMarks,
  createAction,
  draftStart,
  recordActions,
  recordStartFrom,
} from '../../services/emergency-commands';
import { SPACING } from '../../theme/tokens';
import { confirmStart } from './confirm-start';

function DecisionButtons({ rollCall, safeCount }: { rollCall: LocalEmergency; safeCount: number }) {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const emergencies = useEmergencies().filter(({ sessionId }) => sessionId === rollCall.sessionId);
  const active = emergencies.find(({ status }) => status === 'active');
  const target = findAddTarget(rollCall, emergencies);
  const name = getEmergencyName(rollCall);
  const addText = t('pending.addText', { count: safeCount, time: formatInstant(rollCall.startedAt) });
  const closing = isOngoing(rollCall) && !active ? 'standDown' : 'file';

  async function confirmStartFrom(): Promise<void> {
    const draft = draftStart(rollCall.sessionId, rollCall);
    const details = canCarryMarks(draft, rollCall) ? addText : t('restart.text');
    if (await confirmStart('start', rollCall, details)) await recordStartFrom(draft, rollCall);
  }

  async function confirmAdd(targetId: string): Promise<void> {
    const confirmation = { title: t('pending.addTitle'), text: addText, confirmLabel: t('pending.addConfirm') };
    if (await confirmAction(confirmation)) await recordActions(createAction('join', rollCall, { targetId }));
  }

  async function confirmFile(): Promise<void> {
    const confirmation = {
      title: t(`pending.${closing}Title`),
      text: t('pending.fileText'),
      confirmLabel: t(`pending.${closing}`),
      destructive: true,
    };
    if (await confirmAction(confirmation)) await recordActions(createAction('file', rollCall));
  }

  return (
    <Column gap="sm">
      {canStartFrom(rollCall, active) && (
        <Button
          variant="danger"
          label={t(active && !active.isDrill ? 'restart.switchTo' : 'start.submit', { name })}
          onPress={confirmStartFrom}
        />
      )}
      {target && (
        <Button
          variant="secondary"
          label={t('pending.add', { time: formatInstant(target.startedAt), name: getEmergencyName(target) })}
          onPress={() => confirmAdd(target.id)}
        />
      )}
      <Button variant="outline" label={t(`pending.${closing}`)} onPress={confirmFile} />
    </Column>
  );
}

/** An alarm, or a roll call begun apart, that awaits a coordinator. */
export function PendingCard({ rollCall }: { rollCall: LocalEmergency }) {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const roster = useSessionRoster(rollCall.sessionId);
  const safeCount = useBoard(rollCall).safeMarksByChildId.size;
  const isCoordinator = useHasRole('coordinator');
  const person = findStaffName(roster, rollCall.startedBy);
  const endText = rollCall.endedAt && t('pending.endedAt', { time: formatInstant(rollCall.endedAt) });
  return (
    <Card style={{ paddingTop: SPACING.xs, gap: SPACING.xs }}>
      <ListRow
        icon="megaphone"
        tone="warning"
        title={t(rollCall.isAlarm ? 'pending.alarmTitle' : 'pending.rollCallTitle', { person })}
        subtitle={joinDetails(
          getEmergencyTitle(rollCall),
          roster?.session.name,
          formatInstant(rollCall.startedAt),
          endText,
        )}
        onPress={() => openBoard(rollCall.id)}
      >
        <Text variant="smallStrong">{t('pending.marks', { count: safeCount })}</Text>
      </ListRow>
      {isCoordinator && <DecisionButtons rollCall={rollCall} safeCount={safeCount} />}
    </Card>
  );
}
