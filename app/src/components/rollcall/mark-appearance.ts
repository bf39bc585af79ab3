import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../common';

export const MARK_APPEARANCE: Record<RollMark['state'], { icon: IconName; tone: Tone }> = {
  present: { icon: 'checkmark', tone: 'good' },
  absent: { icon: 'close', tone: 'danger' },
  excused: { icon: 'remove', tone: 'warning' },
  safe: { icon: 'shield-checkmark', tone: 'good' },
  unaccounted: { icon: 'help', tone: 'danger' },
};
