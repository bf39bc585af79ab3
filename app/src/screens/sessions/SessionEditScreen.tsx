import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { PendingScreen } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { goBack, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useSession } from '../../services/sessions';
import { SessionForm } from './SessionForm';

export default function SessionEditScreen() {
  const t = useStrings('sessions');
  const { sessionId } = useScreenParams<'SessionEdit'>();
  const updateSession = useApiMutation(sessionsRoutes.updateSession);
  const session = useSession(sessionId);
  if (!session.data) return <PendingScreen title={t('form.editTitle')} query={session} />;

  return (
    <SessionForm
      title={t('form.editTitle')}
      submitLabel={t('common:save')}
      initialSession={session.data}
      onSubmit={async (fields) => {
        await updateSession({ ...fields, id: sessionId });
        goBack();
      }}
    />
  );
}
