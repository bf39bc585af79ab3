import type { BandStatus } from '@bunkbell/core/bands/band-status';
import { useStrings } from '../../i18n/useStrings';
import type { Tone } from '../../theme/colors';
import { Pill, type IconName } from '../common';

const PILL_STYLES: Record<BandStatus, { tone: Tone; icon?: IconName }> = {
  none: { tone: 'warning' },
  earlierStay: { tone: 'warning', icon: 'time' },
  unlocked: { tone: 'danger', icon: 'lock-open' },
  printed: { tone: 'info', icon: 'qr-code' },
  locked: { tone: 'good', icon: 'lock-closed' },
};

export function BandStatusPill({ status }: { status: BandStatus }) {
  const t = useStrings('bands');
  return <Pill label={t(`status.${status}`)} {...PILL_STYLES[status]} />;
}
