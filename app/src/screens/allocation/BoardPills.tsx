import type { AllocationWarning } from '@bunkbell/core/allocation/warnings';
import { OccupancyPill } from '../../components/allocation/OccupancyPill';
import { Pill, Row } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import type { BoardSection } from './board-rows';

export function SectionPill({ section: { id, room, members } }: { section: BoardSection }) {
  const t = useStrings('allocation');
  if (room) return <OccupancyPill room={room} />;
  if (id === null) return <Pill tone={members.length > 0 ? 'warning' : 'good'} label={String(members.length)} />;
  return <Pill label={t('childCount', { count: members.length })} />;
}

export function WarningPills({ warnings }: { warnings: AllocationWarning[] }) {
  const t = useStrings('allocation');
  if (warnings.length === 0) return null;
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      {warnings.map((warning) => (
        <Pill key={warning} tone="warning" icon="warning" label={t(`warning.${warning}`)} />
      ))}
    </Row>
  );
}
