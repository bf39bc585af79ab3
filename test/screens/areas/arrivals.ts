import { getButton } from '../../support/browser-test';

const getChildPath = (prefix, firstName) => async (camp) => {
  const { id } = await camp.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .select('registrations.id')
    .where('firstName', '=', firstName)
    .executeTakeFirstOrThrow();
  return `${prefix}/${id}`;
};

export default [
  { name: 'desk', login: 'staff', path: '/arrivals' },
  { name: 'check-in', login: 'staff', path: getChildPath('/arrivals', 'Erin') },
  { name: 'going-home', login: 'staff', path: '/going-home' },
  {
    name: 'check-out',
    login: 'staff',
    path: getChildPath('/going-home', 'Ben'),
    prepare: (page) => page.getByRole('radio', { name: /Helen Carter/ }).click(),
  },
  {
    name: 'someone-else',
    login: 'coordinator',
    path: getChildPath('/going-home', 'Zara'),
    prepare: (page) => getButton(page, /Someone else/).click(),
  },
];
