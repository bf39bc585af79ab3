import { findCapacityWarning } from '@bunkbell/core/allocation/capacity';
import { createMove } from '@bunkbell/core/allocation/moves';
import type { AllocationKind, Camper } from '@bunkbell/core/allocation/schemas';
import { listPlacementWarnings } from '@bunkbell/core/allocation/warnings';
import { filterBySearch } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import { isSubset, uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { describeCamper, describeMembers } from '../../components/allocation/describe-allocation';
import { GroupTile } from '../../components/allocation/GroupTile';
import { Button, CardList, joinDetails, ListRow, Notice, SearchField, showToast } from '../../components/common';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { useStrings } from '../../i18n/useStrings';
import type { BoardSection } from './board-rows';
import { SectionPill, WarningPills } from './BoardPills';

const MIN_SECTIONS_FOR_SEARCH = 10;

export interface MoveTargetsProps {
  kind: AllocationKind;
  /** The selected children. With none, the list is a read-only overview. */
  campers: Camper[];
  sections: BoardSection[];
  onMove: (campers: Camper[], target: BoardSection) => void;
  onSwap: (first: Camper, second: Camper) => void;
}

function SwapCandidates({ members, onSelect }: { members: Camper[]; onSelect: (member: Camper) => void }) {
  return (
    <CardList>
      {members.map((member) => (
        <ListRow
          key={member.registrationId}
          leading={<ChildAvatar child={{ ...member, id: member.childId }} />}
          title={getFullName(member)}
          subtitle={describeCamper(member)}
          onPress={() => onSelect(member)}
        />
      ))}
    </CardList>
  );
}

export function MoveTargets({ kind, campers, sections, onMove, onSwap }: MoveTargetsProps) {
  const t = useStrings('allocation');
  const [search, setSearch] = useState('');
  const [swapOffer, setSwapOffer] = useState<{ camper: Camper; members: Camper[]; capacityWarning: string }>();
  const hasSelection = campers.length > 0;
  const onlyCamper = campers.length === 1 ? campers[0] : undefined;
  const targets = sections.filter(({ id, members }) => id !== null || !isSubset(members, campers));

  function selectTarget(target: BoardSection): void {
    const moves = campers.map((camper) => createMove(kind, camper, target.id));
    const capacityWarning = target.room && findCapacityWarning([target.room], moves);
    if (!capacityWarning) onMove(campers, target);
    else if (onlyCamper) setSwapOffer({ camper: onlyCamper, members: target.members, capacityWarning });
    else showToast(capacityWarning, 'warning');
  }

  function renderTarget(target: BoardSection) {
    const { id, name, colour, members } = target;
    const isAvailable = hasSelection && !isSubset(members, campers);
    const warnings = campers.flatMap((camper) => listPlacementWarnings(kind, camper, [...members, ...campers]));
    return (
      <ListRow
        key={String(id)}
        leading={colour ? <GroupTile colour={colour} /> : null}
        title={name}
        subtitle={id && joinDetails(target.room?.building, describeMembers(members))}
        trailing={<SectionPill section={target} />}
        onPress={isAvailable ? () => selectTarget(target) : undefined}
      >
        {isAvailable && id !== null && <WarningPills warnings={uniq(warnings)} />}
      </ListRow>
    );
  }

  if (swapOffer && swapOffer.camper === onlyCamper) {
    const { camper, members, capacityWarning } = swapOffer;
    return (
      <>
        <Notice tone="warning" text={t('board.swapOffer', { capacityWarning, name: camper.firstName })} />
        <SwapCandidates members={members} onSelect={(member) => onSwap(camper, member)} />
        <Button compact variant="secondary" label={t('board.otherRoom')} onPress={() => setSwapOffer(undefined)} />
      </>
    );
  }
  return (
    <>
      {sections.length >= MIN_SECTIONS_FOR_SEARCH && (
        <SearchField label={t('board.searchTargets')} value={search} onChange={setSearch} />
      )}
      <CardList>
        {filterBySearch(targets, search, ({ name, subtitle }) => joinDetails(name, subtitle)).map(renderTarget)}
      </CardList>
    </>
  );
}
