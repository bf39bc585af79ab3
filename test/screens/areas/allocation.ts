import { getButton } from '../../support/browser-test';

const login = 'coordinator';

export default [
  { name: 'board', login, path: '/allocations' },
  {
    name: 'move',
    login,
    path: '/allocations',
    async prepare(page) {
      await page.getByRole('checkbox', { name: /Theo Okafor/ }).click();
      await getButton(page, 'Move to…').click();
    },
  },
  { name: 'suggestion', login, path: '/allocations', prepare: (page) => getButton(page, 'Suggest').click() },
  { name: 'rooms', login, path: '/rooms' },
  { name: 'rooms-add', login, path: '/rooms', prepare: (page) => getButton(page, 'Add rooms').click() },
  { name: 'groups', login, path: '/groups' },
  { name: 'groups-edit', login, path: '/groups', prepare: (page) => getButton(page, /Otters/).click() },
];
