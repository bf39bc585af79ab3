import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { addOtters, getMarkToggle, getOttersTile, goOffline, markChildren } from '../support/roll-call-page';

test('two people who open an overdue roll call share it live, and an Absent reaches the coordinator', async ({
  camp,
  openApp,
  server,
}) => {
  server.clock.setTime('2027-07-10T07:20:00Z');
  const { children } = await addOtters(camp, 2, { rollCallTimes: ['08:00'] });
  const staffPage = await openApp(camp.staff, '/today');
  const coordinatorPage = await openApp(camp.coordinator, '/today');
  await getButton(coordinatorPage, /08:00 roll call overdue/).click();
  await getOttersTile(staffPage).click();

  await markChildren(coordinatorPage, [children[0]]);
  await expect(getMarkToggle(staffPage, children[0], 'Present')).toBeChecked();
  await markChildren(staffPage, [children[1]], 'Absent');

  await expect(getVisibleText(coordinatorPage, `${children[1].name} is marked absent`)).toBeVisible();
  await getButton(coordinatorPage, 'Back').click();
  await expect(getButton(coordinatorPage, new RegExp(`${children[1].name}.*Sam Staff.*Absent`))).toBeVisible();
  await expect(getVisibleText(coordinatorPage, /overdue/)).toHaveCount(0);
});

test('finishing points out the unmarked, and the roll call can be read afterwards', async ({ camp, openApp }) => {
  const { children } = await addOtters(camp, 2);
  const page = await openApp(camp.staff, '/today');
  await getOttersTile(page).click();
  await markChildren(page, [children[0]]);

  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog', { name: '1 child isn’t marked' })).toContainText(children[1].name);
  await getButton(page, 'Finish anyway').click();
  await getButton(page, 'Past roll calls').click();

  await expect(getButton(page, /Otters.*1\spresent.*1 not marked/)).toBeVisible();
});

test('at 02:00 UTC on 11 July, Today in a Chicago camp is 10 July on a phone in Auckland', async ({
  camp,
  openApp,
  server,
}) => {
  server.clock.setTime('2027-07-11T02:00:00Z');
  await server.db
    .updateTable('organisations')
    .set({ timezone: 'America/Chicago' })
    .where('id', '=', camp.orgId)
    .execute();
  await addOtters(camp, 1, { startDate: '2027-07-08', endDate: '2027-07-14' });

  const page = await openApp(camp.staff, '/today', { timezoneId: 'Pacific/Auckland' });

  await expect(page.getByRole('tab', { name: 'Saturday 10 July', selected: true })).toBeVisible();
});

test('offline, a search ignores accents and leads to a card with a contact to call', async ({ camp, openApp }) => {
  const { session, group } = await addOtters(camp, 0);
  const room = await camp.addRoom(session);
  const emergencyContacts = JSON.stringify([{ name: 'Ruth Bell', relationship: 'Aunt', phone: '07700 900123' }]);
  const searches = [
    ['diaz', 'Rosa', 'Díaz'],
    ['lucja', 'Łucja', 'Nowak'],
    ['o’fen', 'Finn', "O'Fennwick"],
  ];
  for (const [, firstName, lastName] of searches) {
    await camp.addChild({ session, groupId: group.id, roomId: room.id, firstName, lastName, emergencyContacts });
  }
  const page = await openApp(camp.staff, '/today', { serviceWorkers: 'allow' });
  await goOffline(page);
  await page.goto('/app/children');
  const results = getButton(page, /Otters · Birch 1/);

  for (const [query, firstName, lastName] of searches) {
    await getField(page, 'Name, group or room').fill(query);
    await expect(results).toHaveText([new RegExp(`${firstName} ${lastName}`)]);
  }
  await results.click();

  await expect(getButton(page, 'Call Ruth Bell')).toBeVisible();
});
