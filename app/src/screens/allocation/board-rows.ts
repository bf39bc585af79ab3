import { createMemberLookup } from '@bunkbell/core/allocation/moves';
import type { AllocationKind, Allocations, Camper, Room } from '@bunkbell/core/allocation/schemas';
import { getMemberWarnings, type AllocationWarning } from '@bunkbell/core/allocation/warnings';
import { filterBySearch } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import { t } from 'i18next';
import { describeLeader } from '../../components/allocation/describe-allocation';

/** A room or group with its children. The section with a null id holds the unallocated. */
export interface BoardSection {
  id: string | null;
  name: string;
  subtitle?: string;
  colour?: string;
  room?: Room;
  members: Camper[];
}

export interface CamperRowData {
  type: 'camper';
  camper: Camper;
  warnings: AllocationWarning[];
  isLast: boolean;
}

export type BoardRow = { id: string; section: BoardSection } & (
  { type: 'heading' } | { type: 'placeholder' } | CamperRowData
);

export function listSections({ campers, rooms, groups }: Allocations, kind: AllocationKind): BoardSection[] {
  const listMembers = createMemberLookup(campers, kind);
  const targets =
    kind === 'room'
      ? rooms.map((room) => ({ id: room.id, name: room.name, subtitle: room.building, room }))
      : groups.map((group) => ({
          id: group.id,
          name: group.name,
          subtitle: describeLeader(group),
          colour: group.colour,
        }));
  return [{ id: null, name: t(`allocation:${kind}.unallocated`) }, ...targets].map((target) => ({
    ...target,
    members: listMembers(target.id),
  }));
}

/** A section's heading and children. A search keeps only the children, or whole sections, that match. */
export function listSectionRows(section: BoardSection, kind: AllocationKind, search: string): BoardRow[] {
  const entries =
    section.id === null
      ? section.members.map((member) => ({ member, warnings: [] }))
      : getMemberWarnings(kind, section.members);
  const matches = filterBySearch(
    entries,
    search,
    ({ member }) => `${getFullName(member)} ${section.id ? section.name : ''}`,
  );
  const heading: BoardRow = { id: `heading:${section.id}`, type: 'heading', section };
  if (matches.length === 0) {
    return search.trim() ? [] : [heading, { id: `placeholder:${section.id}`, type: 'placeholder', section }];
  }
  const camperRows = matches.map(({ member, warnings }, index): BoardRow => {
    return {
      id: member.registrationId,
      type: 'camper',
      section,
      camper: member,
      warnings,
      isLast: index === matches.length - 1,
    };
  });
  return [heading, ...camperRows];
}

/** The section that a row dragged from `fromIndex` lands in: that of the row above it. */
export function findDropSection(rows: BoardRow[], fromIndex: number, toIndex: number): BoardSection | undefined {
  const indexAbove = toIndex > fromIndex ? toIndex : toIndex - 1;
  return rows[Math.max(0, indexAbove)]?.section;
}
