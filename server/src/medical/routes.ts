import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { defineArea } from '../platform/area';
import { getMedicalProfile } from './read-profile';
import { updateMedicalProfile } from './save-profile';

export const medicalArea = defineArea({ routes: medicalRoutes, handlers: { getMedicalProfile, updateMedicalProfile } });
