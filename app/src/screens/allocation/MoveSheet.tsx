import { findCapacityWarning } from '@bunkbell/core/allocation/capacity';
import { createMove } from '@bunkbell/core/allocation/moves';
import type { AllocationKind, Camper } from '@bunkbell/core/allocation/schemas';
import { listPlacementWarnings } from '@bunkbell/core/allocation/warnings';
import { filterBySearch } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import { isSubset, uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { describeCamper } from '../../components/allocation/describe-allocation';
import { GroupTile } from '../../components/allocation/GroupTile';
import { CardList, joinDetails, ListRow, Notice, SearchField, Sheet, showToast } from '../../components/common';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { useStrings } from '../../i18n/useStrings';
import type { BoardSection } from './board-rows';
import { SectionPill, WarningPills } from './BoardPills';

const MIN_TARGETS_FOR_SEARCH = 9;

interface MoveSheetProps {
  kind: AllocationKind;
  campers: Camper[];
  sections: BoardSection[];
  onMove: (campers: Camper[], target: BoardSection) => void;
  onSwap: (first: Camper, second: Camper) => void;
  onClose: () => void;
}

export function MoveSheet({ kind, campers, sections, onMove, onSwap, onClose }: MoveSheetProps) {
  const t = useStrings('allocation');
  const [search, setSearch] = useState('');
  const [swapOffer, setSwapOffer] = useState<{ target: BoardSection; capacityWarning: string }>();
  const [firstCamper] = campers;
  const targets = sections.filter((section) => !isSubset(section.members, campers));

  function selectTarget(target: BoardSection): void {
    const moves = campers.map((camper) => createMove(kind, camper, target.id));
    const capacityWarning = target.room && findCapacityWarning([target.room], moves);
    if (!capacityWarning) onMove(campers, target);
    else if (campers.length === 1) setSwapOffer({ target, capacityWarning });
    else showToast(capacityWarning, 'warning');
  }

  function listWarnings({ id, members }: BoardSection) {
    return id === null
      ? []
      : uniq(campers.flatMap((camper) => listPlacementWarnings(kind, camper, [...members, ...campers])));
  }

  if (swapOffer && firstCamper) {
    return (
      <Sheet title={t('board.swapTitle', { name: firstCamper.firstName })} onClose={() => setSwapOffer(undefined)}>
        <Notice tone="warning" text={swapOffer.capacityWarning} />
        <CardList>
          {swapOffer.target.members.map((member) => (
            <ListRow
              key={member.registrationId}
              leading={<ChildAvatar child={{ ...member, id: member.childId }} />}
              title={getFullName(member)}
              subtitle={describeCamper(member)}
              onPress={() => onSwap(firstCamper, member)}
            />
          ))}
        </CardList>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('board.moveTitle', { count: campers.length, name: firstCamper?.firstName ?? '' })}
      onClose={onClose}
    >
      {targets.length >= MIN_TARGETS_FOR_SEARCH && (
        <SearchField label={t('board.searchTargets')} value={search} onChange={setSearch} />
      )}
      <CardList>
        {filterBySearch(targets, search, ({ name, subtitle }) => joinDetails(name, subtitle)).map((target) => (
          <ListRow
            key={String(target.id)}
            leading={target.colour ? <GroupTile colour={target.colour} /> : null}
            title={target.name}
            subtitle={target.subtitle}
            trailing={<SectionPill section={target} />}
            onPress={() => selectTarget(target)}
          >
            <WarningPills warnings={listWarnings(target)} />
          </ListRow>
        ))}
      </CardList>
    </Sheet>
  );
}
