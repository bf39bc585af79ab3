import { PatientListScreen } from '../../components/medical/PatientListScreen';
import { useStrings } from '../../i18n/useStrings';
import { replaceScreen } from '../../navigation/navigate';

export default function ClinicVisitChildScreen() {
  const t = useStrings('medical');
  return (
    <PatientListScreen
      title={t('clinic.chooseChild')}
      onSelect={(childId) => replaceScreen('ClinicVisit', { childId })}
    />
  );
}
