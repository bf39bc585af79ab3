import type { Room } from '@bunkbell/core/allocation/schemas';
import { useStrings } from '../../i18n/useStrings';
import { Pill } from '../common';

export function OccupancyPill({ room: { beds, bedsTaken } }: { room: Room }) {
  const t = useStrings('allocation');
  if (bedsTaken >= beds) return <Pill icon="bed" label={t('room.full', { beds })} />;
  return <Pill icon="bed" tone="good" label={t('room.occupancy', { beds, bedsTaken })} />;
}
