import { Pill } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';

export function MedicalStatePill({ isComplete }: { isComplete: boolean }) {
  const t = useStrings('registration');
  return <Pill tone={isComplete ? 'good' : 'warning'} label={t(isComplete ? 'medical.complete' : 'medical.missing')} />;
}
