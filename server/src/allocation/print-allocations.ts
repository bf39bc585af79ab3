import { createMemberLookup } from '@bunkbell/core/allocation/moves';
import type { allocationRoutes } from '@bunkbell/core/allocation/routes';
import type { AllocationKind, Allocations } from '@bunkbell/core/allocation/schemas';
import { DOCUMENT_LOCALE, formatDateRange } from '@bunkbell/core/common/date-format';
import { getFullName } from '@bunkbell/core/registration/child';
import { compact } from 'es-toolkit';
import type { Content } from 'pdfmake/interfaces';
import type { FileDownload, HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { createPdfHeading, createPdfTable } from '../platform/pdf/content';
import { renderPdf } from '../platform/pdf/render-pdf';
import { getSession } from '../sessions/read-sessions';
import { getAllocations } from './read-allocations';

// pdfmake drops an unbreakable block that is taller than a page, so only short lists are kept together.
const MAX_UNBREAKABLE_ROWS = 10;

const LAYOUTS = {
  room: { title: 'Rooms', unallocatedHeading: 'No room yet', otherTitle: 'Group', otherField: 'groupId' },
  group: { title: 'Groups', unallocatedHeading: 'No group yet', otherTitle: 'Room', otherField: 'roomId' },
} as const;

function listHeadings({ rooms, groups }: Allocations, kind: AllocationKind) {
  return kind === 'room'
    ? rooms.map(({ id, name, building, beds, bedsTaken }) => ({
        id,
        parts: [name, building, `${bedsTaken} of ${beds} beds`],
      }))
    : groups.map(({ id, name, leaderName }) => ({ id, parts: [name, leaderName && `led by ${leaderName}`] }));
}

function buildLists(allocations: Allocations, kind: AllocationKind): Content[] {
  const { unallocatedHeading, otherTitle, otherField } = LAYOUTS[kind];
  const listMembers = createMemberLookup(allocations.campers, kind);
  const namesById = new Map<string | null, string>(
    [...allocations.rooms, ...allocations.groups].map(({ id, name }) => [id, name]),
  );
  const columns = [
    { title: 'Child', flex: 6 },
    { title: 'Age' },
    { title: otherTitle, flex: 4 },
    { title: 'Here', alignsRight: true },
  ];

  function buildList(targetId: string | null, heading: string): Content {
    const rows = listMembers(targetId)
      .sort((first, second) => getFullName(first).localeCompare(getFullName(second), DOCUMENT_LOCALE))
      .map((camper) => [getFullName(camper), String(camper.age), namesById.get(camper[otherField]) ?? '', '☐']);
    const body = rows.length > 0 ? createPdfTable(columns, rows) : { text: 'Nobody yet', style: 'soft' };
    return { stack: [createPdfHeading(heading), body], unbreakable: rows.length <= MAX_UNBREAKABLE_ROWS };
  }

  const lists = listHeadings(allocations, kind).map(({ id, parts }) => buildList(id, compact(parts).join(' · ')));
  return listMembers(null).length > 0 ? [...lists, buildList(null, unallocatedHeading)] : lists;
}

export async function printAllocations(
  context: ActorContext,
  { sessionId, kind }: HandlerInput<typeof allocationRoutes.printAllocations>,
): Promise<FileDownload> {
  const { title } = LAYOUTS[kind];
  const session = await getSession(context, { id: sessionId });
  return renderPdf(context, {
    fileName: `${title}.pdf`,
    title,
    subtitle: `${session.name} · ${formatDateRange(session.startDate, session.endDate)}`,
    content: buildLists(await getAllocations(context, { sessionId }), kind),
  });
}
