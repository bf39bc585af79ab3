import { getButton, getField } from '../../support/browser-test';

const schedule = { login: 'coordinator', path: '/schedule' };

export default [
  { ...schedule, name: 'outings' },
  { ...schedule, name: 'outing', prepare: (page) => getButton(page, /Canoeing/).click() },
  {
    ...schedule,
    name: 'shift-with-clash',
    async prepare(page) {
      await page.getByRole('tab', { name: /Staff roster/ }).click();
      await getButton(page, 'Add a shift').click();
      await getField(page, 'Who').selectOption('Sam Reid');
      await page.getByText(/Clash for Sam Reid/).waitFor();
    },
  },
  { ...schedule, name: 'copy-day', prepare: (page) => getButton(page, 'Copy this day').click() },
  { ...schedule, name: 'roll-call-times', prepare: (page) => getButton(page, /Daily roll calls/).click() },
];
