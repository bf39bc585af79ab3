import { formatDateRange } from '@bunkbell/core/common/date-format';
import { describeAnswer, isNoneAnswer } from '@bunkbell/core/medical/profile';
import { getFullName } from '@bunkbell/core/registration/child';
import { groupBy, orderBy } from 'es-toolkit';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';
import { createPdfFigures, createPdfHeading, createPdfTable } from '../platform/pdf/content';
import { renderPdf } from '../platform/pdf/render-pdf';
import { getSession } from '../sessions/read-sessions';
import { UNANSWERED_TEXT } from './chart-content';
import { selectSessionProfiles } from './read-roster';

type KitchenChild = Awaited<ReturnType<typeof loadKitchenChildren>>[number];

function loadKitchenChildren(context: ActorContext, sessionId: string) {
  return selectSessionProfiles(context, sessionId)
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .select(['firstName', 'lastName', 'groups.name as groupName'])
    .orderBy('searchName')
    .execute();
}

function createAllergyTable(children: KitchenChild[]) {
  const entries = children.flatMap((child) => (child.allergies ?? []).map((allergy) => ({ allergy, child })));
  const entryGroups = Object.values(groupBy(entries, ({ allergy }) => `allergy:${allergy.toLowerCase()}`));
  return createPdfTable(
    [{ title: 'Allergy' }, { title: 'Children', flex: 0.6 }, { title: 'Names', flex: 2 }],
    orderBy(entryGroups, ['length'], ['desc']).map((group) => [
      { text: group[0]?.allergy ?? '', style: 'danger' },
      String(group.length),
      group.map(({ child }) => getFullName(child)).join(', '),
    ]),
  );
}

export async function exportKitchenSheet(context: ActorContext, { id }: { id: string }) {
  const session = await getSession(context, { id });
  const children = await loadKitchenChildren(context, id);
  const countChildren = (predicate: (child: KitchenChild) => unknown) => String(children.filter(predicate).length);
  // A child with a blank answer is listed, because the kitchen would read their absence as "no allergies".
  const listedChildren = children.filter(({ allergies, dietary }) => allergies?.length !== 0 || !isNoneAnswer(dietary));

  await recordAudit(context, { action: 'session.kitchenSheetExported', subjectId: id });
  return renderPdf(context, {
    fileName: `${session.name} allergies and diets.pdf`,
    title: 'Allergies and diets',
    subtitle: `${session.name} · ${formatDateRange(session.startDate, session.endDate)} · Confidential: for the kitchen only`,
    content: [
      createPdfFigures([
        { label: 'Children', value: String(children.length) },
        { label: 'With allergies', value: countChildren(({ allergies }) => allergies?.length) },
        { label: 'With dietary needs', value: countChildren(({ dietary }) => dietary && !isNoneAnswer(dietary)) },
        { label: UNANSWERED_TEXT, value: countChildren(({ allergies, dietary }) => !allergies || !dietary) },
      ]),
      createPdfHeading('By child'),
      createPdfTable(
        [{ title: 'Child' }, { title: 'Group', flex: 0.6 }, { title: 'Allergies' }, { title: 'Diet' }],
        listedChildren.map((child) => [
          { text: getFullName(child), bold: true },
          child.groupName ?? '',
          {
            text: describeAnswer(child, 'allergies') || UNANSWERED_TEXT,
            style: child.allergies?.length === 0 ? 'soft' : 'danger',
          },
          { text: child.dietary || UNANSWERED_TEXT, style: isNoneAnswer(child.dietary) ? 'soft' : [] },
        ]),
      ),
      createPdfHeading('By allergy'),
      createAllergyTable(children),
    ],
  });
}
