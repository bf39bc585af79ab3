import { SetupChecklist } from '../../../components/accounts/SetupChecklist';
import { EmptyState, PendingScreen, Screen } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';
import { useOfficeSession } from '../../../services/sessions';
import { RegistrationList } from './RegistrationList';

export default function RegistrationsScreen() {
  const t = useStrings('registration');
  const officeSession = useOfficeSession();
  const { data: session, sessions } = officeSession;
  if (session === undefined) return <PendingScreen fullWidth title={t('office.title')} query={officeSession} />;
  // The key clears the filters and the selection when the session changes.
  if (session) return <RegistrationList key={session.id} session={session} sessions={sessions} />;
  return (
    <Screen title={t('office.title')}>
      <EmptyState icon="calendar" title={t('office.noSession.title')} text={t('office.noSession.text')} />
      <SetupChecklist />
    </Screen>
  );
}
