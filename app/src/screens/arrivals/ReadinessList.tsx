import type { StayDetail } from '@bunkbell/core/arrivals/schemas';
import { CardList, Icon, ListRow, Section, type IconName } from '../../components/common';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { selectOfficeSession } from '../../services/sessions';
import type { Tone } from '../../theme/colors';

interface ReadinessRowProps {
  icon: IconName;
  title: string;
  /** Null while the item is missing. */
  value: string | null;
  missingText: string;
  missingTone?: Tone;
  /** Opens the screen that adds the item, for a user who may. */
  onAdd: (() => void) | false;
}

function ReadinessRow({ value, missingText, missingTone = 'warning', onAdd, ...rowProps }: ReadinessRowProps) {
  if (value === null)
    return <ListRow {...rowProps} tone={missingTone} subtitle={missingText} onPress={onAdd || undefined} />;
  return (
    <ListRow
      {...rowProps}
      tone="good"
      subtitle={value}
      trailing={<Icon name="checkmark-circle" color="good" size={24} />}
    />
  );
}

export function ReadinessList({ stay }: { stay: StayDetail }) {
  const t = useStrings('arrivals');
  const isMedic = useHasRole('medic');
  const isCoordinator = useHasRole('coordinator');
  const childId = stay.child.id;

  function openAllocations(): void {
    selectOfficeSession(stay.sessionId);
    openScreen('Allocations');
  }
  const allocationProps = { missingText: t('stay.unallocated'), onAdd: isCoordinator && openAllocations };

  return (
    <Section title={t('stay.readiness')}>
      <CardList>
        <ReadinessRow
          icon="medkit"
          title={t('stay.medical')}
          value={stay.isMedicalComplete ? t('stay.medicalComplete') : null}
          missingText={t('stay.medicalMissing')}
          missingTone="danger"
          onAdd={isMedic && (() => openScreen('MedicalEdit', { childId }))}
        />
        <ReadinessRow icon="people" title={t('stay.group')} value={stay.groupName} {...allocationProps} />
        <ReadinessRow icon="bed" title={t('stay.room')} value={stay.roomName} {...allocationProps} />
        <ReadinessRow
          icon="watch"
          title={t('stay.band')}
          value={stay.hasBand ? t('stay.hasBand') : null}
          missingText={t('stay.noBand')}
          onAdd={() => openScreen('BandWriter', { childId })}
        />
      </CardList>
    </Section>
  );
}
