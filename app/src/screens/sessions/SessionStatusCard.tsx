import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { NEXT_SESSION_STATUS, SESSION_STATUSES, type SessionStatus } from '@bunkbell/core/sessions/status';
import { Button, Card, confirmAction, Section, Segmented, showErrorToast, Text } from '../../components/common';
import { SessionStatusPill } from '../../components/sessions/SessionStatusPill';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

export function SessionStatusCard({ session }: { session: Session }) {
  const t = useStrings('sessions');
  const isCoordinator = useHasRole('coordinator');
  const updateSession = useApiMutation(sessionsRoutes.updateSession);
  const nextStatus = NEXT_SESSION_STATUS[session.status];

  async function changeStatus(status: SessionStatus): Promise<void> {
    if (status === session.status) return;
    const change = status === 'open' && session.feeMinor === 0 ? 'openWithoutFee' : status;
    const isConfirmed = await confirmAction({
      title: t(`change.${change}.title`, { name: session.name }),
      text: t(`change.${change}.text`),
      confirmLabel: t(`change.${change}.confirm`),
    });
    if (isConfirmed) await updateSession({ id: session.id, status });
  }

  return (
    <Section title={t('detail.stage')}>
      <Card>
        {isCoordinator ? (
          <Segmented
            options={SESSION_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={session.status}
            onChange={(status) => void changeStatus(status).catch(showErrorToast)}
          />
        ) : (
          <SessionStatusPill status={session.status} />
        )}
        <Text color="softText">{t(`detail.meaning.${session.status}`)}</Text>
        {isCoordinator && nextStatus && (
          <Button label={t(`detail.advance.${nextStatus}`)} onPress={() => changeStatus(nextStatus)} />
        )}
      </Card>
    </Section>
  );
}
