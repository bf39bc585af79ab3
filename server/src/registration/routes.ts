import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { isGuardianOf } from '../platform/access/resources';
import { defineArea } from '../platform/area';
import { acceptRegistration, cancelRegistration } from './accept-and-cancel';
import { deleteChildPhoto, getChildPhoto, setChildPhoto } from './photos';
import { getChild, listChildren } from './read-children';
import { getRegistration } from './read-registrations';
import { submitRegistration } from './submit-registration';
import { updateChild } from './write-children';

export const registrationArea = defineArea({
  routes: registrationRoutes,
  handlers: {
    listChildren,
    getChild,
    updateChild,
    getChildPhoto,
    setChildPhoto,
    deleteChildPhoto,
    submitRegistration,
    getRegistration,
    acceptRegistration,
    cancelRegistration,
  },
  resources: {
    child: { table: 'children', buildFamilyCondition: (userId) => isGuardianOf(userId, 'id') },
    registration: { table: 'registrations', buildFamilyCondition: (userId) => isGuardianOf(userId, 'childId') },
  },
  constraintErrors: {
    registrations_one_live: {
      code: 'already_registered',
      message: 'This child is already registered for that session.',
    },
  },
});
