import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { isFamilyRegistration, isGuardianOf } from '../platform/access/resources';
import { defineArea } from '../platform/area';
import { acceptRegistration, acceptRegistrations, cancelRegistration, cancelRegistrations } from './accept-and-cancel';
import { setConsents } from './consents';
import { deleteChild, eraseChild } from './delete-child';
import { exportRegistrations } from './export-registrations';
import { registerLateArrival } from './late-arrival';
import { getRegistrationDetail } from './office-detail';
import { listRegistrations } from './office-list';
import { getRegistrationSummary } from './office-summary';
import { deleteChildPhoto, getChildPhoto, setChildPhoto } from './photos';
import { getChild, listChildren, listParentChildren } from './read-children';
import { getVisibleRegistration } from './read-registrations';
import { submitRegistration } from './submit-registration';
import { getVisibleChild, listVisibleChildren } from './visible-children';
import { updateChild } from './write-children';

export const registrationArea = defineArea({
  routes: registrationRoutes,
  handlers: {
    listChildren,
    getChild,
    listVisibleChildren,
    getVisibleChild,
    updateChild,
    deleteChild,
    eraseChild,
    getChildPhoto,
    setChildPhoto,
    deleteChildPhoto,
    submitRegistration,
    getRegistration: getVisibleRegistration,
    acceptRegistration,
    cancelRegistration,
    setConsents,
    listRegistrations,
    exportRegistrations,
    getRegistrationSummary,
    getRegistrationDetail,
    acceptRegistrations,
    cancelRegistrations,
    listParentChildren,
    registerLateArrival,
  },
  resources: {
    child: { table: 'children', buildFamilyCondition: (userId) => isGuardianOf(userId, 'id') },
    registration: { table: 'registrations', buildFamilyCondition: (userId) => isFamilyRegistration(userId, 'id') },
  },
  constraintErrors: {
    registrations_one_live: {
      code: 'already_registered',
      message: 'This child is already registered for that session.',
    },
  },
});
