import type { RegistrationStatus } from '@bunkbell/core/registration/status';
import { useStrings } from '../../i18n/useStrings';
import type { Tone } from '../../theme/colors';
import { Pill } from '../common';

const STATUS_TONES: Record<RegistrationStatus, Tone> = {
  submitted: 'warning',
  accepted: 'info',
  waitlisted: 'brand',
  cancelled: 'danger',
  checkedIn: 'good',
  checkedOut: 'brand',
};

export function RegistrationStatusPill({ status }: { status: RegistrationStatus }) {
  const t = useStrings('common');
  return (
    <Pill
      label={t(`registrationStatus.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'checkedIn' ? 'checkmark-circle' : undefined}
    />
  );
}
