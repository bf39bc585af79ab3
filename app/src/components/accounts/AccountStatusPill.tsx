import type { Person } from '@bunkbell/core/accounts/schemas';
import { useStrings } from '../../i18n/useStrings';
import { Pill } from '../common';

const STATUS_TONES = {
  active: 'good',
  invited: 'info',
  notInvited: 'warning',
  expired: 'warning',
  undelivered: 'danger',
  removed: 'danger',
} as const;

export function AccountStatusPill({ person }: { person: Pick<Person, 'status' | 'inviteProblem'> }) {
  const t = useStrings('accounts');
  const status = person.inviteProblem ?? person.status;
  return <Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
