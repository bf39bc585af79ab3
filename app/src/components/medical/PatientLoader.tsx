import type { Patient } from '@bunkbell/core/medical/patients';
import { Fragment, type ReactNode } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { usePatients } from '../../services/medical';
import { EmptyState, PendingScreen, Screen } from '../common';

/** Renders the screen that `children` returns, once the device's copy of the child is available. */
export function PatientLoader({ childId, children }: { childId: string; children: (patient: Patient) => ReactNode }) {
  const t = useStrings('medical');
  const patients = usePatients();
  if (!patients.data) return <PendingScreen gradient="medical" title={t('record.title')} query={patients} />;
  const patient = patients.data.find(({ id }) => id === childId);
  if (patient) return <Fragment key={childId}>{children(patient)}</Fragment>;
  return (
    <Screen gradient="medical" title={t('record.title')}>
      <EmptyState icon="folder-open-outline" title={t('notHeld.title')} text={t('notHeld.text')} />
    </Screen>
  );
}
