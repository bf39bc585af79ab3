import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { listAvailableSessions } from '@bunkbell/core/registration/family-overview';
import type { Child } from '@bunkbell/core/registration/schemas';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import { callApi } from '../../../api/client';
import { PendingScreen } from '../../../components/common';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { useScreenParams } from '../../../navigation/navigate';
import { getRegistrationDraftKey, isDraftSubmitted, useChildren } from '../../../services/registration';
import { useSessions } from '../../../services/sessions';
import { readUserValue } from '../../../storage/user-storage';
import { RegistrationForm } from './RegistrationForm';
import { createInitialValues, restoreDraft, type ChildRecord, type RegistrationValues } from './registration-values';

async function loadChildRecord(child: Child | undefined): Promise<ChildRecord | undefined> {
  return child && { child, profile: await callApi(medicalRoutes.getMedicalProfile, { id: child.id }) };
}

function hasContacts(child: Child): boolean {
  return child.emergencyContacts.length > 0;
}

/** The newest sibling, preferring one with contacts. Undefined if `child` has contacts of their own. */
function findSiblingToCopy(children: Child[], child: Child | undefined): Child | undefined {
  if (child && hasContacts(child)) return undefined;
  const siblings = children.filter((candidate) => candidate !== child);
  return sortBy(siblings, [hasContacts, 'createdAt']).at(-1);
}

/** Bypasses the query cache, because the form writes these details back and must not start from old ones. */
async function loadKnownDetails(childId: string | undefined) {
  const { items: children } = await callApi(childRoutes.listChildren, {});
  const returningChild = children.find((child) => child.id === childId);
  const [own, sibling, draft] = await Promise.all([
    loadChildRecord(returningChild),
    loadChildRecord(findSiblingToCopy(children, returningChild)),
    readUserValue<RegistrationValues>(getRegistrationDraftKey(returningChild?.id)),
  ]);
  return {
    own,
    sibling,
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

  const { own, sibling, draft } = knownDetails.data;
  const availableSessions = listAvailableSessions(sessions.data, own?.child);
  const newValues = createInitialValues({ user, own, sibling, sessionId: sessionId ?? availableSessions[0]?.id });
  return (
    <RegistrationForm
      key={childId}
      initialValues={draft ? restoreDraft(draft, newValues) : newValues}
      familyChildren={children.data ?? []}
      sessions={availableSessions}
    />
  );
}
