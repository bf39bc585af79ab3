import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import type { DeskSession, StayDetail } from '@bunkbell/core/arrivals/schemas';
import { Button, confirmAction, Notice, PendingScreen, Row, Screen } from '../../components/common';
import { playHaptic } from '../../device/haptics';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { goBack, openScreen, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useStay } from '../../services/arrivals';
import { CheckInAgainButton } from './CheckInAgainButton';
import { CollectionHistory } from './CollectionHistory';
import { CollectorsSection } from './CollectorsSection';
import { ReadinessList } from './ReadinessList';
import { StaySummary } from './StaySummary';
import { useDeskHeader } from './useDeskHeader';

function StayNotice({ stay, session }: { stay: StayDetail; session: DeskSession | undefined }) {
  const t = useStrings('arrivals');
  const { formatDate, formatInstant, getToday } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const name = stay.child.firstName;

  if (stay.status === 'checkedIn') {
    const time = stay.statusChangedAt && formatInstant(stay.statusChangedAt);
    return (
      <Notice tone="good" text={time ? t('stay.checkedIn', { time }) : t('common:registrationStatus.checkedIn')} />
    );
  }
  if (stay.status === 'submitted') {
    const openRegistration = () => openScreen('RegistrationDetail', { registrationId: stay.id });
    return (
      <Notice
        tone="danger"
        text={t('stay.notAccepted', { name })}
        onPress={isCoordinator ? openRegistration : undefined}
      />
    );
  }
  if (stay.status === 'checkedOut') return <Notice icon="home" text={t('checkOut.done', { name })} />;
  if (!stay.isMedicalComplete) return <Notice tone="danger" text={t('stay.medicalBlocks', { name })} />;
  if (!session || session.startDate <= getToday()) return null;
  const date = formatDate(session.startDate, 'dayMonth');
  return <Notice tone="warning" text={t('stay.notStarted', { session: session.name, date })} />;
}

function StayFooter({ stay }: { stay: StayDetail }) {
  const t = useStrings('arrivals');
  const checkIn = useApiMutation(arrivalsRoutes.checkIn);

  if (stay.status === 'checkedOut') return <CheckInAgainButton stay={stay} />;
  if (stay.status !== 'checkedIn') {
    return (
      <Button
        grow
        label={t('stay.checkIn', { name: stay.child.firstName })}
        disabled={stay.status !== 'accepted' || !stay.isMedicalComplete}
        onPress={() => checkIn({ id: stay.id }).then(() => playHaptic('success'))}
      />
    );
  }
  if (stay.hasBand) return <Button grow label={t('common:done')} onPress={goBack} />;
  return (
    <>
      <Button
        grow
        icon="watch-outline"
        label={t('stay.writeBand')}
        onPress={() => openScreen('BandWriter', { childId: stay.child.id })}
      />
      <Button variant="outline" label={t('common:done')} onPress={goBack} />
    </>
  );
}

function CheckedInActions({ stay }: { stay: StayDetail }) {
  const t = useStrings('arrivals');
  const undoCheckIn = useApiMutation(arrivalsRoutes.undoCheckIn);

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('stay.undoTitle', { name: stay.child.firstName }),
      text: t('stay.undoText'),
      confirmLabel: t('stay.undo'),
      destructive: true,
    });
    if (isConfirmed) await undoCheckIn({ id: stay.id });
  }

  return (
    <Row wrap>
      <Button
        grow
        variant="outline"
        label={t('stay.checkOut')}
        onPress={() => openScreen('CheckOut', { registrationId: stay.id })}
      />
      <Button grow variant="dangerOutline" label={t('stay.undo')} onPress={confirmUndo} />
    </Row>
  );
}

export default function StayScreen() {
  const t = useStrings('arrivals');
  const { stayQuery, session } = useStay(useScreenParams<'Stay'>().registrationId);
  const header = { ...useDeskHeader('arrivals', session), title: t('stay.title') };
  const stay = stayQuery.data;
  if (!stay) return <PendingScreen {...header} query={stayQuery} />;

  return (
    <Screen {...header} footer={<StayFooter stay={stay} />}>
      <StaySummary stay={stay}>
        <StayNotice stay={stay} session={session} />
      </StaySummary>
      <ReadinessList stay={stay} />
      <CollectorsSection stay={stay} />
      <CollectionHistory stay={stay} />
      {stay.status === 'checkedIn' && <CheckedInActions stay={stay} />}
    </Screen>
  );
}
