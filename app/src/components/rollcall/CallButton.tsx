import { callPhoneNumber } from '../../device/phone';
import { useStrings } from '../../i18n/useStrings';
import { IconButton } from '../common';

/** Renders nothing for a person without a phone number. */
export function CallButton({ person }: { person?: { name: string; phone?: string | null } }) {
  const t = useStrings('rollcall');
  if (!person?.phone) return null;
  const { name, phone } = person;
  return (
    <IconButton variant="secondary" icon="call" label={t('call', { name })} onPress={() => callPhoneNumber(phone)} />
  );
}
