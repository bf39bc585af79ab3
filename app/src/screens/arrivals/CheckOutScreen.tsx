import { useBandScanner } from '../../components/bands/useBandScanner';
import { Button, Notice, PendingScreen, Screen } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { goBack, openScreen, useScreenParams } from '../../navigation/navigate';
import { useStay } from '../../services/arrivals';
import { CheckInAgainButton } from './CheckInAgainButton';
import { CheckOutForm } from './CheckOutForm';
import { CollectionHistory } from './CollectionHistory';
import { StaySummary } from './StaySummary';
import { useDeskHeader } from './useDeskHeader';

export default function CheckOutScreen() {
  const t = useStrings('arrivals');
  const { registrationId } = useScreenParams<'CheckOut'>();
  const { stayQuery, session } = useStay(registrationId);
  const scanner = useBandScanner({
    onScan: (child) => openScreen('CheckOut', { registrationId: child.registrationId }),
  });
  const header = { ...useDeskHeader('goingHome', session), actions: [scanner.action] };
  const stay = stayQuery.data;

  if (!stay) return <PendingScreen {...header} query={stayQuery} />;
  if (stay.status === 'checkedIn') {
    return (
      <>
        <CheckOutForm key={stay.id} stay={stay} header={header} />
        {scanner.sheet}
      </>
    );
  }

  const name = stay.child.firstName;
  const isCheckedOut = stay.status === 'checkedOut';
  return (
    <Screen
      {...header}
      footer={
        <>
          {isCheckedOut && <CheckInAgainButton stay={stay} />}
          <Button grow label={t('nextChild')} onPress={goBack} />
        </>
      }
    >
      <StaySummary stay={stay}>
        {isCheckedOut ? (
          <Notice tone="good" text={t('checkOut.done', { name })} />
        ) : (
          <Notice
            tone="warning"
            text={t('checkOut.notCheckedIn', { name })}
            onPress={() => openScreen('Stay', { registrationId })}
          />
        )}
      </StaySummary>
      <CollectionHistory stay={stay} />
      {scanner.sheet}
    </Screen>
  );
}
