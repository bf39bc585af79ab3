import type { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { getFullName } from '@bunkbell/core/registration/child';
import { groupBy } from 'es-toolkit';
import type { Content } from 'pdfmake/interfaces';
import type { FileDownload, HandlerInput } from '../platform/area';
import { compareNames } from '../platform/compare-names';
import type { ActorContext, Context } from '../platform/context';
import { createPdfHeading, createPdfTable, PDF_COLORS } from '../platform/pdf/content';
import { renderPdf } from '../platform/pdf/render-pdf';
import { getReadableSession } from '../sessions/visibility';

function listMusterChildren(context: Context, sessionId: string) {
  return context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .leftJoin('medicalProfiles', 'medicalProfiles.childId', 'children.id')
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .leftJoin('rooms', 'rooms.id', 'registrations.roomId')
    .select(['firstName', 'lastName', 'registrations.status', 'hasAllergy', 'groupId', 'roomId', 'rooms.building'])
    .select(['groups.name as groupName', 'rooms.name as roomName'])
    .where('registrations.sessionId', '=', sessionId)
    .where('registrations.status', 'in', ['checkedIn', 'accepted'])
    .orderBy('children.searchName')
    .execute();
}

type MusterChild = Awaited<ReturnType<typeof listMusterChildren>>[number];

const ARRANGEMENTS = {
  group: {
    idField: 'groupId',
    unallocatedTitle: 'No group',
    getTitle: (child: MusterChild) => child.groupName ?? '',
  },
  room: {
    idField: 'roomId',
    unallocatedTitle: 'No room',
    getTitle: (child: MusterChild) => [child.building, child.roomName].filter(Boolean).join(' · '),
  },
} as const;

function createSection(title: string, children: MusterChild[]): Content[] {
  if (children.length === 0) return [];
  const rows = children.map((child): Content[] => [
    { canvas: [{ type: 'rect', x: 0, y: 0, w: 12, h: 12, lineColor: PDF_COLORS.text }] },
    { text: getFullName(child), bold: true },
    child.groupName ?? '',
    child.roomName ?? '',
    { text: child.hasAllergy ? 'Allergy' : '', style: 'danger' },
  ]);
  const columns = [
    { title: 'Safe' },
    { title: 'Child', flex: 5 },
    { title: 'Group', flex: 3 },
    { title: 'Room', flex: 3 },
    { title: 'Flag', flex: 2 },
  ];
  return [createPdfHeading(`${title} (${children.length})`), createPdfTable(columns, rows)];
}

export async function getMusterSheet(
  context: ActorContext,
  { id, arrangeBy }: HandlerInput<typeof emergencyRoutes.getMusterSheet>,
): Promise<FileDownload> {
  const [session, children] = await Promise.all([getReadableSession(context, id), listMusterChildren(context, id)]);
  const { idField, unallocatedTitle, getTitle } = ARRANGEMENTS[arrangeBy];
  const { checkedIn = [], accepted = [] } = groupBy(children, (child) => child.status);
  const sortedChildren = checkedIn.sort((first, second) => compareNames(getTitle(first), getTitle(second)));
  const { none = [], ...allocated } = groupBy(sortedChildren, (child) => child[idField] ?? 'none');
  const sections = [
    ...Object.values(allocated).map((members) => createSection(members[0] ? getTitle(members[0]) : '', members)),
    createSection(unallocatedTitle, none),
    createSection('Expected, not checked in', accepted),
  ].filter((section) => section.length > 0);

  return renderPdf(context, {
    fileName: `muster-sheet-by-${arrangeBy}.pdf`,
    title: 'Muster sheet',
    subtitle: `${session.name} · ${checkedIn.length} checked in · Tick each child when you see them`,
    // Each group starts a page, so that its leader can be handed their own.
    content: sections.map((stack, index) => ({
      stack,
      ...(arrangeBy === 'group' && index > 0 && { pageBreak: 'before' }),
    })),
  });
}
