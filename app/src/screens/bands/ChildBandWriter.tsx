import { getChildBandStatus } from '@bunkbell/core/bands/band-status';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster } from '@bunkbell/core/sync/roster';
import { BandList } from '../../components/bands/BandList';
import { Button, CardList, EmptyState, ListRow, Screen, Section } from '../../components/common';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { SyncBanner } from '../../components/sync/SyncBanner';
import type { NfcPort } from '../../device/nfc/nfc-port';
import { useStrings } from '../../i18n/useStrings';
import { printBands, type SessionChild } from '../../services/bands';
import { useNfc } from '../../services/bands-hardware';
import { useBandQueue } from './useBandQueue';
import { useTagWriter } from './useTagWriter';
import { WriteProgress } from './WriteProgress';

function NfcUnavailable({ port }: { port: NfcPort | undefined }) {
  const t = useStrings('bands');
  if (!port) return <EmptyState icon="phone-portrait" title={t('writer.noNfcTitle')} text={t('writer.noNfcText')} />;
  return (
    <EmptyState
      icon="settings"
      tone="warning"
      title={t('writer.nfcOffTitle')}
      text={t('writer.nfcOffText')}
      action={{ label: t('settings.open'), variant: 'secondary', onPress: () => port.openSettings() }}
    />
  );
}

interface ChildBandWriterProps {
  roster: Roster;
  child: SessionChild;
  /** Without `childId`, it returns to the list of children. */
  onChooseChild: (childId?: string) => void;
  onClose: () => void;
}

export function ChildBandWriter({ roster, child, onChooseChild, onClose }: ChildBandWriterProps) {
  const t = useStrings('bands');
  const nfc = useNfc();
  const { subtitle, bandsByChildId, childrenWithoutBand, describeChild } = useBandQueue(roster);
  const bands = bandsByChildId[child.id] ?? [];
  const bandStatus = getChildBandStatus(bands);
  const { attempt, startAttempt } = useTagWriter(child, nfc.isEnabled ? nfc.port : undefined, bandStatus !== 'locked');
  const printAction = {
    icon: 'print-outline',
    label: t('print.one'),
    onPress: () => printBands({ sessionId: child.sessionId, childId: child.id }),
  } as const;

  function renderFooter() {
    if (!nfc.isEnabled) return <Button grow {...printAction} />;
    if (!attempt?.outcome) return <Button grow variant="outline" label={t('common:cancel')} onPress={onClose} />;
    if (attempt.outcome === 'cancelled') return <Button grow label={t('writer.start')} onPress={startAttempt} />;
    if (attempt.outcome !== 'done') return <Button grow label={t('common:tryAgain')} onPress={startAttempt} />;
    const [nextChild] = childrenWithoutBand;
    if (!nextChild) return <Button grow label={t('common:done')} onPress={onClose} />;
    return (
      <>
        <Button
          grow
          label={t('writer.next', { name: nextChild.firstName })}
          onPress={() => onChooseChild(nextChild.id)}
        />
        <Button variant="outline" label={t('common:done')} onPress={onClose} />
      </>
    );
  }

  return (
    <Screen
      title={t('writer.title')}
      subtitle={subtitle}
      onBack={onClose}
      actions={[nfc.isEnabled && printAction]}
      banner={<SyncBanner />}
      footer={!nfc.isPending && renderFooter()}
    >
      <CardList>
        <ListRow
          leading={<ChildAvatar child={child} size={48} />}
          title={getFullName(child)}
          subtitle={describeChild(child)}
          controls={<Button compact variant="secondary" label={t('writer.change')} onPress={() => onChooseChild()} />}
        />
      </CardList>
      {nfc.isEnabled && attempt ? (
        <WriteProgress attempt={attempt} name={child.firstName} hasUnlockedTag={bandStatus === 'unlocked'} />
      ) : (
        bands.length > 0 && (
          <Section title={t('writer.hasBand', { name: child.firstName })}>
            <BandList child={child} bands={bands} onRevoked={(band) => band.kind === 'tag' && startAttempt()} />
          </Section>
        )
      )}
      {!nfc.isEnabled && !nfc.isPending && <NfcUnavailable port={nfc.port} />}
    </Screen>
  );
}
