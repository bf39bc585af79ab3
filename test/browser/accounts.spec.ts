import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { addUserWithPassword, createEmail, PASSWORD } from '../support/account-links';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';

async function waitForLink(server, email) {
  const findMail = () => server.inbox.mails.findLast(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();
  return findMail().body.match(/http\S+/)[0];
}

async function submitSignIn(page, email, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function submitNewPassword(page, password = PASSWORD) {
  await getField(page, 'New password').fill(password);
  await getField(page, 'New password').press('Enter');
}

test('an uninvited account is told to ask for access, and keeps what it typed', async ({ openApp }) => {
  const page = await openApp(undefined, '/no-such-screen');

  await submitSignIn(page, 'stranger@example.org');

  await expect(getVisibleText(page, /Ask your organisation for access/)).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue('stranger@example.org');
});

test('a link opened while signed out lands on its screen after sign-in', async ({ camp, openApp }) => {
  const admin = await addUserWithPassword(camp, ['admin']);
  const page = await openApp(undefined, `/people/${camp.medic.id}`);

  await submitSignIn(page, admin.email);

  await expect(getVisibleText(page, camp.medic.email)).toBeVisible();
});

test('an admin invites a parent, who pastes the link and joins', async ({ server, camp, openApp }) => {
  const email = createEmail();
  const adminPage = await openApp(camp.admin, '/people');
  await getButton(adminPage, 'Invite people').click();
  await getField(adminPage, 'Name').fill('Nadia Haddad');
  await getField(adminPage, 'Email').fill(email);
  await adminPage.getByRole('checkbox', { name: /^Parent/ }).check();
  await getButton(adminPage, 'Send invite').click();

  const page = await openApp(undefined, '');
  await getButton(page, 'I have an invite').click();
  await getField(page, 'Invite link').fill(await waitForLink(server, email));
  await getButton(page, 'Continue').click();
  await submitNewPassword(page);

  await expect(page).toHaveURL(/\/app\/home$/);
});

test('an invite opened under someone else’s sign-in signs them out first', async ({ server, camp, openApp }) => {
  const { email } = await camp.admin.call(accountsRoutes.createInvite, {
    email: createEmail(),
    name: 'Nadia Haddad',
    roles: ['parent'],
  });
  const page = await openApp(camp.admin, (await waitForLink(server, email)).split('/app')[1]);

  await getButton(page, 'Sign out and continue').click();
  await submitNewPassword(page);

  await expect(page.getByRole('heading', { name: /Nadia/ })).toBeVisible();
});

test('a parent resets a forgotten password from the mailed link', async ({ server, camp, openApp }) => {
  const page = await openApp(undefined, '/sign-in');
  await getButton(page, 'Forgot password').click();
  await getField(page, 'Email').fill(camp.parent.email);
  await getButton(page, 'Send the link').click();

  await page.goto(await waitForLink(server, camp.parent.email));
  await submitNewPassword(page);

  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a lost phone returns to Sign in when an admin signs it out', async ({ camp, openApp }) => {
  const lostPhone = await openApp(camp.parent, '/account');
  await getButton(lostPhone, 'Sign out').waitFor();
  const adminPage = await openApp(camp.admin, `/people/${camp.parent.id}`);

  await getButton(adminPage, /Sign out their devices/).click();
  await getButton(adminPage, 'Sign out everywhere').click();

  await expect(getButton(lostPhone, 'Sign in')).toBeVisible();
});

test('an admin who gains the parent role can switch side without a reload', async ({ camp, openApp }) => {
  const page = await openApp(camp.admin, `/people/${camp.admin.id}`);
  await page.getByRole('checkbox', { name: /^Parent/ }).click();
  await getButton(page, 'Save roles').click();
  await getVisibleText(page, 'Saved').waitFor();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, /Switch to my family/).click();

  await expect(page).toHaveURL(/\/app\/home$/);
});

test('a changed password is confirmed, and works after signing out everywhere', async ({ camp, openApp }) => {
  const parent = await addUserWithPassword(camp, ['parent']);
  const page = await openApp(parent, '/account');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(PASSWORD);
  await submitNewPassword(page, 'heron paddle compass');
  await expect(getVisibleText(page, /Password changed/)).toBeVisible();

  await getButton(page, /Sign out everywhere/).click();
  await getButton(page, 'Sign out everywhere').click();
  await submitSignIn(page, parent.email, 'heron paddle compass');

  await expect(page).toHaveURL(/\/app\/home$/);
});
