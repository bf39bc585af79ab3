import { getButton } from '../../support/browser-test';

async function startOttersRollCall(page) {
  await getButton(page, /^Otters, /).click();
  const newRollCallButton = getButton(page, 'Start a new roll call');
  await page.getByRole('radio').first().waitFor();
  if (await newRollCallButton.isVisible()) await newRollCallButton.click();
  await page.getByText('0 of 10 marked', { exact: true }).waitFor();
  const states = ['Present', 'Present', null, 'Absent', 'Excused', null, 'Present', 'Present', 'Present', 'Present'];
  for (const [index, state] of states.entries()) {
    if (state) await page.getByRole('radio', { name: state }).nth(index).dispatchEvent('click');
  }
  await page.getByText('8 of 10 marked').waitFor();
}

export default [
  { name: 'today', login: 'staff', path: '/today' },
  { name: 'today-coordinator', login: 'coordinator', path: '/today' },
  { name: 'history', login: 'staff', path: async (camp) => `/roll-calls?date=${camp.getDate(-1)}` },
  {
    name: 'past-roll-call',
    login: 'staff',
    async path({ db }) {
      const rollCall = await db
        .selectFrom('rollCalls')
        .select('id')
        .where('kind', '=', 'routine')
        .orderBy('startedAt')
        .executeTakeFirst();
      return `/roll-calls/${rollCall.id}`;
    },
  },
  { name: 'children', login: 'staff', path: '/children' },
  {
    name: 'child-card',
    login: 'staff',
    async path({ db }) {
      const child = await db
        .selectFrom('children')
        .select('id')
        .where('searchName', '=', 'ben carter')
        .executeTakeFirst();
      return `/children/${child.id}`;
    },
  },
  { name: 'marking', login: 'staff', path: '/today', prepare: startOttersRollCall },
  {
    name: 'finish',
    login: 'staff',
    path: '/today',
    async prepare(page) {
      await startOttersRollCall(page);
      await getButton(page, 'Finish').click();
    },
  },
];
