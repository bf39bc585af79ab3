import { getChildBandStatus, needsBand } from '@bunkbell/core/bands/band-status';
import type { Roster } from '@bunkbell/core/sync/roster';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { findSessionChild, useActiveBands, type SessionChild } from '../../services/bands';
import { useCampStore } from '../../store/camp-store';
import { CardList, ListRow, Section } from '../common';
import { BandList } from './BandList';

function BandSection({ roster, child }: { roster: Roster; child: SessionChild }) {
  const t = useStrings('bands');
  const bands = useActiveBands(roster)[child.id] ?? [];
  const openWriter = () => openScreen('BandWriter', { childId: child.id });
  return (
    <Section title={t('card.title')}>
      <BandList child={child} bands={bands} onRevoked={openWriter} />
      <CardList>
        {needsBand(bands) && (
          <ListRow
            icon="watch"
            tone="warning"
            title={t('card.write')}
            subtitle={t('card.noneText')}
            onPress={openWriter}
          />
        )}
        {getChildBandStatus(bands) === 'unlocked' && (
          <ListRow icon="lock-open" tone="danger" title={t('card.lock')} onPress={openWriter} />
        )}
      </CardList>
    </Section>
  );
}

/** A section that shows a child's bands, and leads to writing or replacing one. */
export function BandCard({ childId }: { childId: string }) {
  const rosters = useCampStore((camp) => camp.rosters);
  const match = findSessionChild(rosters, childId);
  return match ? <BandSection {...match} /> : null;
}
