import { getFullName } from '@bunkbell/core/registration/child';
import { isUnderWay } from '@bunkbell/core/rollcall/day-plan';
import { isSighting } from '@bunkbell/core/rollcall/last-seen';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { upperFirst } from 'es-toolkit/string';
import { BandCard } from '../../../components/bands/BandCard';
import {
  CardList,
  Column,
  GlassCard,
  joinDetails,
  ListRow,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { CallButton } from '../../../components/rollcall/CallButton';
import { getStaffName } from '../../../components/rollcall/describe-roll-call';
import { MARK_APPEARANCE } from '../../../components/rollcall/mark-appearance';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useNow } from '../../../services/sync';
import { ContactSections } from './ContactSections';
import { useChildMarks } from './useChildMarks';

const RECENT_MARK_COUNT = 4;

interface ChildCardProps {
  roster: Roster;
  child: RosterChild;
}

function LastSeenHero({ roster, child, mark }: ChildCardProps & { mark?: RollMark }) {
  const t = useStrings('rollcall');
  const { formatInstant } = useFormatters();
  const isMarkLatest = mark && mark.at >= (child.checkedInAt ?? '');
  const seenAt = isMarkLatest ? mark.at : child.checkedInAt;
  const source = isMarkLatest
    ? t('card.seenBy', { name: getStaffName(roster, mark.byUserId) })
    : t('card.seenAtCheckIn');
  return (
    <GlassCard>
      <Row gap="lg">
        <ChildAvatar child={child} size={76} />
        <Column grow gap="none">
          <Text variant="overline" color="softWhite">
            {t('card.lastSeen')}
          </Text>
          <Text variant="title" color="white">
            {seenAt ? upperFirst(formatInstant(seenAt)) : t('card.notSeen')}
          </Text>
          {seenAt ? (
            <Text variant="small" color="softWhite">
              {source}
            </Text>
          ) : null}
        </Column>
      </Row>
    </GlassCard>
  );
}

function Whereabouts({ roster, child }: ChildCardProps) {
  const t = useStrings('rollcall');
  const now = useNow();
  const { formatTime } = useFormatters();
  const { groupsById, roomsById, staffById } = getRosterIndex(roster);
  const group = groupsById.get(child.groupId);
  const room = roomsById.get(child.roomId);
  const leader = staffById.get(group?.leaderId ?? null);
  const outing = roster.outings.find((candidate) => candidate.groupId === child.groupId && isUnderWay(candidate, now));
  return (
    <CardList>
      <ListRow
        icon="people"
        tone="good"
        title={group?.name ?? t('noGroup')}
        subtitle={leader && t('card.ledBy', { name: leader.name })}
        controls={<CallButton person={leader} />}
      />
      <ListRow icon="bed" title={room?.name ?? t('card.noRoom')} subtitle={room?.building} />
      {outing && child.status === 'checkedIn' && (
        <ListRow
          icon="trail-sign"
          tone="info"
          title={outing.title}
          subtitle={joinDetails(outing.place, t('card.until', { time: formatTime(outing.endAt) }))}
        />
      )}
    </CardList>
  );
}

function WithheldConsents({ child }: { child: RosterChild }) {
  const t = useStrings('rollcall');
  if (child.withheldConsents.length === 0) return null;
  return (
    <Section title={t('card.withheld')}>
      <CardList>
        {child.withheldConsents.map(({ key, text }) => (
          <ListRow
            key={key}
            icon="hand-left"
            tone="warning"
            title={t('card.notAgreed')}
            subtitle={t('card.quote', { text })}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function ChildCard({ roster, child }: ChildCardProps) {
  const t = useStrings('rollcall');
  const { formatInstant } = useFormatters();
  const isMedic = useHasRole('medic');
  const marks = useChildMarks(roster.session.id, child.id);
  const { status, registrationId } = child;
  const describeMark = (mark: RollMark) =>
    joinDetails(upperFirst(formatInstant(mark.at)), getStaffName(roster, mark.byUserId));
  const statusLabel = status === 'checkedIn' ? t('common:registrationStatus.checkedIn') : t(`awayStatus.${status}`);

  return (
    <Screen
      title={getFullName(child)}
      subtitle={joinDetails(t('card.age', { age: child.age }), statusLabel)}
      hero={<LastSeenHero roster={roster} child={child} mark={marks.find(isSighting)} />}
      banner={<SyncBanner />}
    >
      {status === 'checkedIn' && marks[0]?.state === 'absent' && (
        <Notice tone="danger" text={joinDetails(t('card.markedAbsent'), describeMark(marks[0]))} />
      )}
      {child.hasAllergy && (
        <Notice tone="danger" icon="flag" text={t(isMedic ? 'card.allergyForMedic' : 'card.allergy')} />
      )}
      <Whereabouts roster={roster} child={child} />
      <WithheldConsents child={child} />
      <ContactSections child={child} />
      {marks.length > 0 && (
        <Section title={t('card.recentMarks')}>
          <CardList>
            {marks.slice(0, RECENT_MARK_COUNT).map((mark) => (
              <ListRow
                key={mark.id}
                {...MARK_APPEARANCE[mark.state]}
                title={t(`state.${mark.state}`)}
                subtitle={describeMark(mark)}
              />
            ))}
          </CardList>
        </Section>
      )}
      <BandCard childId={child.id} />
      <CardList>
        {isMedic && (
          <ListRow
            icon="medkit"
            tone="good"
            title={t('card.medicalRecord')}
            onPress={() => openScreen('MedicalRecord', { childId: child.id })}
          />
        )}
        <ListRow
          icon="home"
          tone="info"
          title={t('card.stay')}
          subtitle={t('card.stayText')}
          onPress={() => openScreen('Stay', { registrationId })}
        />
      </CardList>
    </Screen>
  );
}
