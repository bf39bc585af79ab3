import { useStrings } from '../../i18n/useStrings';
import { Pill } from '../common';

/** The red allergy flag. Only medics and guardians have `allergies` to pass. */
export function AllergyFlag({ allergies }: { allergies?: string[] }) {
  const t = useStrings('common');
  return <Pill tone="danger" icon="flag" label={allergies?.join(', ') ?? t('allergy')} />;
}
