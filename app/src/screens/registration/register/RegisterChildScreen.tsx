import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { listAvailableSessions } from '@bunkbell/core/registration/family-overview';
import type { Child } from '@bunkbell/core/registration/schemas';
import { maxBy } from 'es-toolkit/array';
import { useState } from 'react';
import { PendingScreen } from '../../../components/common';
import { useStoredDraft } from '../../../hooks/useDraft';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { useScreenParams } from '../../../navigation/navigate';
import { useApiQuery } from '../../../services/api-hooks';
import { getRegistrationDraftKey, useChildren } from '../../../services/registration';
import { useSessions } from '../../../services/sessions';
import { RegistrationForm } from './RegistrationForm';
import { createInitialValues, type RegistrationValues } from './registration-values';

interface FormLoaderProps {
  familyChildren: Child[];
  returningChild: Child | undefined;
  sessionId: string | undefined;
}

function FormLoader({ familyChildren, returningChild, sessionId }: FormLoaderProps) {
  const t = useStrings('registration');
  const { user } = useProfile();
  // Fixed at mount, so that a refetch of the children cannot start a new query and unmount the form.
  const [sourceChild] = useState(returningChild ?? maxBy(familyChildren, (child) => Date.parse(child.createdAt)));
  const sessions = useSessions();
  const draft = useStoredDraft<RegistrationValues>(getRegistrationDraftKey(returningChild?.id));
  const profile = useApiQuery(medicalRoutes.getMedicalProfile, sourceChild ? { id: sourceChild.id } : null);
  const pendingQuery = [sessions, draft, sourceChild && profile].find((query) => query && query.data === undefined);
  if (pendingQuery) return <PendingScreen title={t('register.title')} query={pendingQuery} />;

  const availableSessions = listAvailableSessions(sessions.data ?? [], returningChild && sourceChild);
  const knownDetails = {
    user,
    sourceChild,
    profile: profile.data,
    isReturning: returningChild !== undefined,
    sessionId: sessionId ?? availableSessions[0]?.id,
  };
  return (
    <RegistrationForm
      initialValues={draft.data ?? createInitialValues(knownDetails)}
      familyChildren={familyChildren}
      sessions={availableSessions}
    />
  );
}

export default function RegisterChildScreen() {
  const t = useStrings('registration');
  const { childId, sessionId } = useScreenParams<'RegisterChild'>();
  const children = useChildren();
  if (!children.data) return <PendingScreen title={t('register.title')} query={children} />;
  const returningChild = children.data.find((child) => child.id === childId);
  return (
    <FormLoader
      key={returningChild?.id}
      familyChildren={children.data}
      returningChild={returningChild}
      sessionId={sessionId}
    />
  );
}
