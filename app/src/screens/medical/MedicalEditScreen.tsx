import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { getFullName } from '@bunkbell/core/registration/child';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { PendingScreen } from '../../components/common';
import { MedicalEditor } from '../../components/medical/MedicalEditor';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useApiQuery } from '../../services/api-hooks';
import { usePatients, useSyncedMutation } from '../../services/medical';

export default function MedicalEditScreen() {
  const t = useStrings('medical');
  const { childId } = useScreenParams<'MedicalEdit'>();
  const saveProfile = useSyncedMutation(medicalRoutes.updateMedicalProfile);
  const patients = usePatients();
  const patient = patients.data?.find(({ id }) => id === childId);
  // Before a session's first day the device holds no copy of its records, so they are read from the server.
  const serverInput = patients.data && !patient ? { id: childId } : null;
  const childQuery = useApiQuery(childRoutes.getVisibleChild, serverInput);
  const profileQuery = useApiQuery(medicalRoutes.getMedicalProfile, serverInput);
  const child = patient ?? childQuery.data;
  const profile = patient?.profile ?? profileQuery.data;
  if (!profile) {
    return <PendingScreen gradient="medical" title={t('editor.title')} query={serverInput ? profileQuery : patients} />;
  }
  return <MedicalEditor childName={child && getFullName(child)} profile={profile} saveProfile={saveProfile} />;
}
