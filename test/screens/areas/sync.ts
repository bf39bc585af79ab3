import { getButton } from '../../support/browser-test';

export default [
  { name: 'all-sent', login: 'staff', path: '/unsent' },
  {
    name: 'refused',
    login: 'staff',
    path: '/today',
    async prepare(page, { db }) {
      await getButton(page, /^Otters, /).click();
      await page.getByRole('radio').first().waitFor();
      // The child is deleted while the mark is on its way.
      await page.route('**/sync/marks', async (route) => {
        if (route.request().postDataJSON().rollMarks)
          await db.deleteFrom('children').where('searchName', '=', 'aiko tanaka').execute();
        await route.continue();
      });
      await page.getByRole('radio', { name: 'Aiko Tanaka: Excused' }).click();
      await getButton(page, /1 record was refused/).click();
    },
  },
];
