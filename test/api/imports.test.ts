import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { importsRoutes } from '@bunkbell/core/imports/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createEmail, PASSWORD, readLinkToken, readMails } from '../support/account-links';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { importFamilies, previewImport, getImportTemplate } = importsRoutes;
const server = useTestServer();
let camp;
let email;

function createFile(...lines) {
  return {
    fileName: 'families.csv',
    bytes: Buffer.from(['Child name,DOB,Parent email,Parent name', ...lines].join('\n')),
  };
}

const createTwinsFile = () =>
  createFile(`Wren Tallowmere,2016-03-14,${email},`, `Lark Tallowmere,2016-03-14,${email},Odile Tallowmere`);
const findPerson = async (search) => (await camp.admin.call(accountsRoutes.listUsers, { search })).items[0];

beforeEach(async () => {
  camp = await createCamp(server);
  email = createEmail();
});

test('siblings are imported under one parent', async () => {
  await camp.admin.call(importFamilies, {}, createTwinsFile());

  const parent = await findPerson(email);
  expect(parent).toMatchObject({ name: 'Odile Tallowmere', roles: ['parent'], status: 'notInvited' });
  expect(parent.children.map(({ name }) => name).sort()).toEqual(['Lark Tallowmere', 'Wren Tallowmere']);
});

test('an import mails nobody', async () => {
  await camp.admin.call(importFamilies, {}, createTwinsFile());

  expect(await readMails(server, email)).toEqual([]);
});

test('an imported parent joins through the invite that is sent afterwards', async () => {
  const { uninvitedUserIds } = await camp.admin.call(
    importFamilies,
    {},
    createFile(`Wren Tallowmere,2016-03-14,${email}`),
  );
  await camp.admin.call(accountsRoutes.sendInvites, { userIds: uninvitedUserIds });
  const token = await readLinkToken(server, email);

  await server.anonymous.call(accountsRoutes.acceptInvite, { token, password: PASSWORD, name: 'Odile' });

  expect(await findPerson('wren')).toMatchObject({ email, name: 'Odile', status: 'active' });
});

test('rows with problems are listed, and the others are imported', async () => {
  const result = await camp.admin.call(
    importFamilies,
    {},
    createFile('Silas Abe,2014-10-09,', `Wren Tallowmere,2016-03-14,${email}`),
  );

  expect(result).toMatchObject({
    addedCount: 1,
    leftOutRows: [{ rowNumber: 2, firstName: 'Silas', problems: ['Needs a parent’s email'] }],
  });
});

test('importing the same file again adds nobody', async () => {
  await camp.admin.call(importFamilies, {}, createTwinsFile());

  expect(await camp.admin.call(importFamilies, {}, createTwinsFile())).toMatchObject({
    addedCount: 0,
    existingCount: 2,
  });
});

test('two imports of one file at once add each child once', async () => {
  await Promise.all([1, 2].map(() => camp.admin.call(importFamilies, {}, createTwinsFile())));

  expect((await findPerson(email)).children).toHaveLength(2);
});

test('a child who was renamed since the import is not added again', async () => {
  await camp.admin.call(importFamilies, {}, createTwinsFile());
  await server.db
    .updateTable('children')
    .set({ lastName: 'Vale', searchName: 'vale' })
    .where('orgId', '=', camp.orgId)
    .execute();

  expect((await camp.admin.call(importFamilies, {}, createTwinsFile())).addedCount).toBe(0);
});

test('a repeated request answers with the first result', async () => {
  const id = randomUUID();
  const firstResult = await camp.admin.call(importFamilies, { id }, createTwinsFile());

  expect(await camp.admin.call(importFamilies, { id }, createTwinsFile())).toEqual(firstResult);
});

test('a file with an open question is not imported', async () => {
  const response = await camp.admin.request(importFamilies, {}, createFile(`Wren Tallowmere,03/04/2016,${email}`));

  expect(response).toMatchObject({ status: 409, body: { code: 'import_has_questions' } });
  expect(await findPerson(email)).toBeUndefined();
});

test('a staff member in the file keeps their name and gains the parent role', async () => {
  await camp.admin.call(importFamilies, {}, createFile(`Wren Tallowmere,2016-03-14,${camp.staff.email},S. Staff`));

  expect(await findPerson('wren')).toMatchObject({ name: 'Sam Staff', roles: ['parent', 'staff'] });
});

test('an import never gives a known child another guardian', async () => {
  const child = await camp.addChild();

  const result = await camp.admin.call(importFamilies, {}, createFile(`${child.name},${child.dob},${email}`));

  expect(result.leftOutRows[0].problems[0]).toContain('has another guardian');
  expect(await findPerson(email)).toBeUndefined();
});

test.each([
  ['the importing admin', async () => camp.admin],
  ['another organisation’s user', async () => (await createCamp(server)).parent],
  ['a removed parent', () => camp.admin.call(accountsRoutes.removeUser, { id: camp.parent.id })],
])('a row whose parent is %s is left out', async (_, getParent) => {
  const file = createFile(`Wren Tallowmere,2016-03-14,${(await getParent()).email}`);

  expect(await camp.admin.call(importFamilies, {}, file)).toMatchObject({
    addedCount: 0,
    leftOutRows: [{ rowNumber: 2 }],
  });
});

test.each(['+44 7700 900123', '07700900123'])(
  'the phone number %s is exported as text and imported unchanged',
  async (phone) => {
    const session = await camp.addSession();
    await camp.addChild({ session, parent: await camp.addUser(['parent'], { phone }) });
    const { bytes } = await camp.admin.request(registrationRoutes.exportRegistrations, { sessionId: session.id });

    const { rows } = await camp.admin.call(previewImport, {}, { fileName: 'registrations.csv', bytes });

    expect(String(bytes)).toContain(`'${phone}`);
    expect(rows).toMatchObject([{ parentPhone: phone, outcome: 'existing' }]);
  },
);

test('a filled-in template is imported with every column', async () => {
  const template = await camp.admin.request(getImportTemplate, {});
  const bytes = Buffer.from(`${template.bytes}Wren,Tallowmere,14/03/2016,F,Odile,${email},+44 7700 900123`);

  await camp.admin.call(importFamilies, {}, { fileName: 'families.csv', bytes });

  expect(await findPerson(email)).toMatchObject({ name: 'Odile', phone: '+44 7700 900123' });
  expect(await server.db.selectFrom('children').selectAll().where('orgId', '=', camp.orgId).execute()).toMatchObject([
    { firstName: 'Wren', lastName: 'Tallowmere', dob: '2016-03-14', gender: 'female' },
  ]);
});
