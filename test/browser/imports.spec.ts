import { expect, getButton, getVisibleText, test } from '../support/browser-test';
import { chooseRoster } from '../support/import-flow';

test('an admin answers a file’s questions, imports it and invites the parents', async ({ server, camp, openApp }) => {
  const page = await openApp(camp.admin, '/import');
  await chooseRoster(page, 'title-row-ambiguous-dates');
  await expect(getButton(page, 'Preview the rows')).toBeDisabled();
  await page.getByRole('radio', { name: 'A parent’s or guardian’s' }).click();
  await page.getByRole('radio', { name: '3 April 2017' }).click();
  await getButton(page, 'Preview the rows').click();

  await getButton(page, 'Import 4 children').click();
  await getButton(page, 'Invite 4 parents').click();
  await getButton(page, 'Send 4 invites').click();

  await expect(getVisibleText(page, 'Needs a date of birth')).toBeVisible();
  await expect.poll(() => server.inbox.mails.map(({ to }) => to)).toContain('farrowmead@example.org');
});
