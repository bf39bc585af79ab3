import type { Stay } from '@bunkbell/core/arrivals/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import { joinDetails, ListRow, Pill, Row } from '../../components/common';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { RegistrationStatusPill } from '../../components/registration/RegistrationStatusPill';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import type { Desk } from './useDeskHeader';

function MissingItemPills({ stay }: { stay: Stay }) {
  const t = useStrings('arrivals');
  return (
    <>
      {stay.status === 'submitted' && <Pill tone="danger" icon="hourglass" label={t('flags.notAccepted')} />}
      {!stay.isMedicalComplete && <Pill tone="danger" icon="medkit" label={t('flags.noMedical')} />}
      {stay.groupName === null && <Pill tone="warning" icon="people" label={t('flags.noGroup')} />}
      {stay.roomName === null && <Pill tone="warning" icon="bed" label={t('flags.noRoom')} />}
      {!stay.hasBand && <Pill icon="watch" label={t('flags.noBand')} />}
    </>
  );
}

function ReleasePills({ stay }: { stay: Stay }) {
  const t = useStrings('arrivals');
  if (stay.status !== 'checkedIn') return null;
  return (
    <>
      {stay.releaseRestriction !== null && <Pill tone="danger" icon="hand-left" label={t('flags.restriction')} />}
      {stay.mustSeeMedic && <Pill tone="warning" icon="medkit" label={t('flags.seeMedic')} />}
    </>
  );
}

interface StayRowProps {
  desk: Desk;
  stay: Stay;
  showsStatus: boolean;
  onPress: () => void;
}

export function StayRow({ desk, stay, showsStatus, onPress }: StayRowProps) {
  const t = useStrings('arrivals');
  const { formatInstant } = useFormatters();
  const time = stay.statusChangedAt && formatInstant(stay.statusChangedAt);
  const subtitle =
    stay.status === 'checkedOut' && stay.lastCollectorName
      ? joinDetails(t('collectedBy', { name: stay.lastCollectorName }), time)
      : joinDetails(
          stay.groupName,
          stay.roomName,
          desk === 'arrivals' && stay.status === 'checkedIn' && time && t('arrivedAt', { time }),
        );
  return (
    <ListRow
      leading={<ChildAvatar child={stay.child} />}
      title={getFullName(stay.child)}
      subtitle={subtitle}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {showsStatus && <RegistrationStatusPill status={stay.status} />}
        {desk === 'arrivals' ? <MissingItemPills stay={stay} /> : <ReleasePills stay={stay} />}
      </Row>
    </ListRow>
  );
}
