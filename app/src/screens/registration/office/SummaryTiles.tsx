import type { RegistrationFilter, RegistrationSummary } from '@bunkbell/core/registration/office-schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { StatTile, TileGrid } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';

const LOADING_VALUE = '–';

interface SummaryTilesProps {
  session: Session;
  summary: RegistrationSummary | undefined;
  onFilter: (filter: Pick<RegistrationFilter, 'status' | 'missing'>) => void;
}

/** Pressing a count lists the registrations behind it. */
export function SummaryTiles({ session, summary, onFilter }: SummaryTilesProps) {
  const t = useStrings('registration');
  const { formatMoney } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const submittedCount = summary?.statusCounts.find(({ status }) => status === 'submitted')?.count ?? 0;
  return (
    <TileGrid minTileWidth={136}>
      <StatTile
        icon="people"
        tone="info"
        value={t('office.fraction', { taken: session.placesTaken, capacity: session.capacity })}
        label={t('office.placesTaken')}
      />
      <StatTile
        icon="hourglass"
        tone="warning"
        value={summary ? submittedCount : LOADING_VALUE}
        label={t('office.waitingForReview')}
        onPress={() => onFilter({ status: 'submitted', missing: undefined })}
      />
      {isCoordinator && (
        <StatTile
          icon="medkit"
          tone="danger"
          value={summary?.medicalMissingCount ?? LOADING_VALUE}
          label={t('office.missing.medical')}
          onPress={() => onFilter({ status: undefined, missing: 'medical' })}
        />
      )}
      <StatTile
        icon="wallet"
        tone="good"
        value={summary ? formatMoney(summary.owedMinor) : LOADING_VALUE}
        label={t('office.missing.payment')}
        onPress={() => onFilter({ status: undefined, missing: 'payment' })}
      />
    </TileGrid>
  );
}
