import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { billingRoutes } from '@bunkbell/core/billing/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { createEmail, PASSWORD } from '../support/account-links';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { advanceSteps, advanceToReview, fillChildDetails, fillContact } from '../support/registration-pages';

test('one child goes from invite to safe in a new organisation', async ({ server, camp, openApp }) => {
  test.slow();
  const sessionFields = {
    name: 'First Week',
    startDate: camp.getDate(0),
    endDate: camp.getDate(6),
    capacity: 10,
    status: 'open',
  };
  const { id: sessionId } = await camp.coordinator.call(sessionsRoutes.createSession, sessionFields);
  await camp.admin.call(billingRoutes.setSessionFees, { id: sessionId, feeMinor: 30000 });
  const group = await camp.coordinator.call(allocationRoutes.createGroup, {
    sessionId,
    name: 'Otters',
    colour: '#0E8F7E',
  });
  const email = createEmail();
  const parent = await openApp(null, '/');
  const coordinator = await openApp(camp.coordinator, '/registrations');
  const staff = await openApp(camp.staff, '/arrivals');

  await test.step('an uninvited parent is told to ask for access', async () => {
    await getField(parent, 'Email').fill(email);
    await getField(parent, 'Password').fill(PASSWORD);
    await getButton(parent, 'Sign in').click();
    await expect(getVisibleText(parent, /Ask your organisation for access/)).toBeVisible();
  });

  await test.step('an admin invites the parent, who sets a password', async () => {
    const admin = await openApp(camp.admin, '/people?invite=parent');
    await getField(admin, 'Name').fill('Amara Okafor');
    await getField(admin, 'Email').fill(email);
    await getButton(admin, 'Send invite').click();
    const findInvite = () => server.inbox.mails.find(({ to }) => to === email);
    await expect.poll(findInvite).toBeDefined();
    await admin.context().close();
    await parent.goto(findInvite().body.match(/http\S+/)[0]);
    await getField(parent, 'New password').fill(PASSWORD);
    await getButton(parent, 'Create my account').click();
  });

  await test.step('the parent registers a child, and a coordinator accepts', async () => {
    await getButton(parent, 'Register a child').click();
    await fillChildDetails(parent, 'Theo', 'Okafor');
    await advanceSteps(parent, 1, 3);
    await fillContact(parent);
    await advanceSteps(parent, 3, 4);
    for (const noneChoice of await parent.getByRole('checkbox', { name: /None/ }).all()) await noneChoice.click();
    await advanceToReview(parent, 4);
    await getButton(parent, 'Submit').click();
    await getButton(coordinator, /^Theo Okafor/).click();
    await getButton(coordinator, 'Accept').click();
    await expect(parent.getByRole('group', { name: 'Theo Okafor' })).toContainText('Accepted');
    const { id } = await server.db
      .selectFrom('registrations')
      .select('id')
      .where('sessionId', '=', sessionId)
      .executeTakeFirstOrThrow();
    await camp.coordinator.call(allocationRoutes.setAllocation, { id, groupId: group.id });
  });

  await test.step('the parent pays part of the balance and gets a receipt', async () => {
    await parent.getByRole('tab', { name: 'Balance' }).click();
    await expect(getVisibleText(parent, 'Session fee')).toBeVisible();
    await getButton(parent, 'Pay').click();
    await parent.getByRole('radio', { name: 'Another amount' }).click();
    await getField(parent, 'Amount to pay').fill('100');
    await getButton(parent, 'Pay £100.00').click();
    await expect(parent.getByRole('heading', { name: 'Receipt 1001' })).toBeVisible();
    await getButton(parent, 'Done').click();
  });

  await test.step('a message appears for the parent without a refresh', async () => {
    await parent.getByRole('tab', { name: 'Messages' }).click();
    await coordinator.goto('/app/compose');
    await coordinator.getByRole('tab', { name: 'All parents' }).click();
    await getField(coordinator, 'Subject').fill('What to pack');
    await getField(coordinator, 'Message').fill('Bring a torch.');
    await getButton(coordinator, /^Send to/).click();
    await getButton(coordinator, 'Send now').click();
    await expect(getButton(parent, /What to pack/)).toBeVisible();
  });

  await test.step('staff check the child in, and a roll call taken offline syncs', async () => {
    await getButton(staff, /Theo Okafor/).click();
    await getButton(staff, 'Check in Theo').click();
    await expect(getButton(staff, 'Write the band')).toBeVisible();
    await Promise.all([staff.goto('/app/today'), coordinator.goto('/app/today')]);
    await expect(getButton(staff, /^Otters, /)).toBeVisible();
    await staff.context().setOffline(true);
    await getButton(staff, /^Otters, /).click();
    await staff.getByRole('radio', { name: 'Theo Okafor: Present' }).click();
    await expect(getVisibleText(staff, /^No signal\. .* saved on this phone/)).toBeVisible();
    await staff.context().setOffline(false);
    await expect(getButton(coordinator, /^Otters, /)).toContainText('1 of 1');
  });

  await test.step('an evacuation alerts staff, and ends once the child is safe', async () => {
    await coordinator.goto('/app/emergency/start');
    for (const label of ['Start evacuation', 'Continue', 'Alert all staff'])
      await getButton(coordinator, label).click();
    await expect(getField(coordinator, '0 safe, 1 unaccounted of 1')).toBeVisible();
    await getButton(staff, 'I’m responding').click();
    await getButton(staff, 'Mark safe: Theo Okafor').click();
    await expect(getField(coordinator, '1 safe, 0 unaccounted of 1')).toBeVisible();
    for (const scope of [coordinator, coordinator.getByRole('dialog')]) await getButton(scope, 'End emergency').click();
    await expect(staff.getByRole('heading', { name: /All clear/ })).toBeVisible();
  });
});
