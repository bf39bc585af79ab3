import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { listAvailableSessions } from '@bunkbell/core/registration/family-overview';
import { useQuery } from '@tanstack/react-query';
import { maxBy } from 'es-toolkit/array';
import { callApi } from '../../../api/client';
import { PendingScreen } from '../../../components/common';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { useScreenParams } from '../../../navigation/navigate';
import { getRegistrationDraftKey, isDraftSubmitted, useChildren } from '../../../services/registration';
import { useSessions } from '../../../services/sessions';
import { readUserValue } from '../../../storage/user-storage';
import { RegistrationForm } from './RegistrationForm';
import { createInitialValues, restoreDraft, type RegistrationValues } from './registration-values';

/** Bypasses the query cache, because the form writes these details back and must not start from old ones. */
async function loadKnownDetails(childId: string | undefined) {
  const { items: children } = await callApi(childRoutes.listChildren, {});
  const returningChild = children.find((child) => child.id === childId);
  const sourceChild = returningChild ?? maxBy(children, (child) => Date.parse(child.createdAt));
  const draft = await readUserValue<RegistrationValues>(getRegistrationDraftKey(returningChild?.id));
  return {
    returningChild,
    sourceChild,
    profile: sourceChild && (await callApi(medicalRoutes.getMedicalProfile, { id: sourceChild.id })),
    draft: draft && !isDraftSubmitted(draft, children) ? draft : null,
  };
}

export default function RegisterChildScreen() {
  const t = useStrings('registration');
  const { childId, sessionId } = useScreenParams<'RegisterChild'>();
  const { user } = useProfile();
  const children = useChildren();
  const sessions = useSessions();
  const knownDetails = useQuery({
    queryKey: ['registrationForm', childId],
    queryFn: () => loadKnownDetails(childId),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!knownDetails.data) return <PendingScreen title={t('register.title')} query={knownDetails} />;
  if (!sessions.data) return <PendingScreen title={t('register.title')} query={sessions} />;

  const { returningChild, sourceChild, profile, draft } = knownDetails.data;
  const availableSessions = listAvailableSessions(sessions.data, returningChild);
  const newValues = createInitialValues({
    user,
    sourceChild,
    profile,
    isReturning: returningChild !== undefined,
    sessionId: sessionId ?? availableSessions[0]?.id,
  });
  return (
    <RegistrationForm
      key={childId}
      initialValues={draft ? restoreDraft(draft, newValues) : newValues}
      familyChildren={children.data ?? []}
      sessions={availableSessions}
    />
  );
}
