import type { SessionStatus } from '@bunkbell/core/sessions/status';
import { useStrings } from '../../i18n/useStrings';
import type { Tone } from '../../theme/colors';
import { Pill } from '../common';

const STATUS_TONES: Record<SessionStatus, Tone> = { draft: 'warning', open: 'info', running: 'good', closed: 'brand' };

export function SessionStatusPill({ status }: { status: SessionStatus }) {
  const t = useStrings('sessions');
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
