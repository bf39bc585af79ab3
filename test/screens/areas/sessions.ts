import { DEMO_SESSION_IDS } from '../../../dev/demo/demo-camp';
import { getButton } from '../../support/browser-test';

export default [
  { name: 'list', login: 'coordinator', path: '/sessions' },
  { name: 'detail', login: 'admin', path: `/sessions/${DEMO_SESSION_IDS.open}` },
  { name: 'edit', login: 'coordinator', path: `/sessions/${DEMO_SESSION_IDS.open}/edit` },
  {
    name: 'create-with-errors',
    login: 'coordinator',
    path: '/sessions/new',
    prepare: (page) => getButton(page, 'Create session').click(),
  },
  {
    name: 'confirm-status',
    login: 'coordinator',
    path: `/sessions/${DEMO_SESSION_IDS.draft}`,
    prepare: (page) => getButton(page, 'Open registration').click(),
  },
];
