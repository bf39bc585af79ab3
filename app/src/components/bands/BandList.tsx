import type { ActiveBand } from '@bunkbell/core/bands/band-status';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { recordBandEvent, type SessionChild } from '../../services/bands';
import { Button, CardList, confirmAction, ListRow } from '../common';
import { BandStatusPill } from './BandStatusPill';

interface BandListProps {
  child: SessionChild;
  bands: ActiveBand[];
  /** Called once `band` is revoked, to lead on to its replacement. */
  onRevoked: (band: ActiveBand) => void;
}

export function BandList({ child, bands, onRevoked }: BandListProps) {
  const t = useStrings('bands');
  const { formatInstant } = useFormatters();

  async function confirmReplace(band: ActiveBand): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('card.replaceTitle', { name: child.firstName }),
      text: t('card.replaceText'),
      confirmLabel: t('card.replaceConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await recordBandEvent(child, band.id, 'revoked');
    onRevoked(band);
  }

  return (
    <CardList>
      {bands.map((band) => (
        <ListRow
          key={band.id}
          icon={band.kind === 'tag' ? 'watch' : 'qr-code'}
          title={t(`card.${band.kind}`)}
          subtitle={t('card.issued', { time: formatInstant(band.writtenAt) })}
          controls={
            <Button
              compact
              variant="secondary"
              label={t('card.replace')}
              accessibilityLabel={t('card.replaceLabel', { kind: t(`card.${band.kind}`) })}
              onPress={() => confirmReplace(band)}
            />
          }
        >
          <BandStatusPill status={band.status} />
        </ListRow>
      ))}
    </CardList>
  );
}
