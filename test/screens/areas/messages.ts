import { expect, getButton, getField } from '../../support/browser-test';

function findMessage(camp, searchText) {
  return camp.db
    .selectFrom('messages')
    .selectAll()
    .where('searchText', 'like', `%${searchText}%`)
    .executeTakeFirstOrThrow();
}

const createPath = (prefix, searchText) => async (camp) => prefix + (await findMessage(camp, searchText)).id;

async function chooseOtters(page) {
  await page.getByRole('tab', { name: 'Group' }).click();
  await getField(page, 'Session').selectOption({ index: 1 });
  await getField(page, 'Group').selectOption('Otters');
  await expect(getButton(page, /^Send to/)).toBeVisible();
}

export default [
  { name: 'inbox', login: 'parent', path: '/messages' },
  { name: 'thread', login: 'parent', path: createPath('/messages/', 'roadworks') },
  { name: 'thread-with-photos', login: 'parent', path: createPath('/messages/', 'canoe day') },
  {
    name: 'photo',
    login: 'parent',
    async path(camp) {
      const { id, attachmentIds } = await findMessage(camp, 'canoe day');
      return `/messages/${id}/photos/${attachmentIds[1]}`;
    },
  },
  { name: 'sent', login: 'coordinator', path: '/sent-messages' },
  { name: 'sent-detail', login: 'coordinator', path: createPath('/sent-messages/', 'kit list') },
  {
    name: 'compose',
    login: 'coordinator',
    path: createPath('/compose?copyFromId=', 'canoe day'),
    prepare: chooseOtters,
  },
  {
    name: 'compose-preview',
    login: 'coordinator',
    path: createPath('/compose?copyFromId=', 'canoe day'),
    async prepare(page) {
      await chooseOtters(page);
      await getButton(page, /^Send to/).click();
    },
  },
];
