import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { defineArea } from '../platform/area';
import { getProfile } from './profile';
import { signOut } from './sign-out';

export const accountsArea = defineArea({
  routes: accountsRoutes,
  handlers: { getProfile, signOut },
  resources: { user: { table: 'users' } },
});
