import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { getFullName } from '@bunkbell/core/registration/child';
import { MedicalEditor } from '../../components/medical/MedicalEditor';
import { PatientLoader } from '../../components/medical/PatientLoader';
import { useScreenParams } from '../../navigation/navigate';
import { useSyncedMutation } from '../../services/medical';

export default function MedicalEditScreen() {
  const { childId } = useScreenParams<'MedicalEdit'>();
  const saveProfile = useSyncedMutation(medicalRoutes.updateMedicalProfile);
  return (
    <PatientLoader childId={childId}>
      {(patient) => (
        <MedicalEditor childName={getFullName(patient)} profile={patient.profile} saveProfile={saveProfile} />
      )}
    </PatientLoader>
  );
}
