import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { PendingScreen } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useStrings } from '../../i18n/useStrings';
import { replaceScreen, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useSession } from '../../services/sessions';
import { SessionForm } from './SessionForm';

export default function SessionCreateScreen() {
  const t = useStrings('sessions');
  const { copyFromId } = useScreenParams<'SessionCreate'>();
  const sessionId = useClientId();
  const createSession = useApiMutation(sessionsRoutes.createSession);
  const source = useSession(copyFromId);
  if (copyFromId && !source.data) return <PendingScreen title={t('form.copyTitle')} query={source} />;

  return (
    <SessionForm
      title={t(copyFromId ? 'form.copyTitle' : 'create')}
      note={source.data && t('form.copyNote', { name: source.data.name })}
      submitLabel={t('form.submitCreate')}
      initialSession={{ ...source.data, startDate: '', endDate: '' }}
      onSubmit={async (fields) => {
        await createSession({ ...fields, id: sessionId, copyFromId });
        replaceScreen('SessionDetail', { sessionId });
      }}
    />
  );
}
