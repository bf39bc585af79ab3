import { getButton } from '../../support/browser-test';

function createChildPath(firstName, buildPath) {
  return async ({ db }) => {
    const child = await db
      .selectFrom('children')
      .select('id')
      .where('firstName', '=', firstName)
      .executeTakeFirstOrThrow();
    return buildPath(child.id);
  };
}

const createRecordPath = (suffix = '') => createChildPath('Maya', (id) => `/medical/records/${id}${suffix}`);
const openTab = (name) => (page) => page.getByRole('tab', { name }).click();

export default [
  { name: 'round', login: 'medic', path: '/medical' },
  {
    name: 'dose-sheet',
    login: 'medic',
    path: '/medical',
    prepare: (page) => getButton(page, /^Refused: Cetirizine/).click(),
  },
  { name: 'as-needed', login: 'medic', path: '/medical?tab=prn' },
  { name: 'clinic', login: 'medic', path: '/medical?tab=clinic' },
  { name: 'changes', login: 'medic', path: '/medical?tab=changes' },
  { name: 'search', login: 'medic', path: '/medical/records' },
  { name: 'record', login: 'medic', path: createChildPath('Nia', (id) => `/medical/records/${id}`) },
  { name: 'record-orders', login: 'medic', path: createRecordPath(), prepare: openTab('Medication') },
  {
    name: 'record-timeline',
    login: 'medic',
    path: createChildPath('Oscar', (id) => `/medical/records/${id}`),
    prepare: openTab('Timeline'),
  },
  {
    name: 'order',
    login: 'medic',
    path: '/medical?tab=changes',
    prepare: (page) => getButton(page, 'Confirm as an order').click(),
  },
  { name: 'visit', login: 'medic', path: createRecordPath('/visit') },
  { name: 'choose-child', login: 'medic', path: '/medical/visit' },
  { name: 'edit', login: 'medic', path: createRecordPath('/edit') },
  { name: 'parent', login: 'parent', path: createChildPath('Zara', (id) => `/child/${id}/medical`) },
];
