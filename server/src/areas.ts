import { accountsArea } from './accounts/routes';
import { allocationArea } from './allocation/routes';
import { arrivalsArea } from './arrivals/routes';
import { bandsArea } from './bands/routes';
import { billingArea } from './billing/routes';
import { emergencyArea } from './emergency/routes';
import { importsArea } from './imports/routes';
import { medicalArea } from './medical/routes';
import { messagesArea } from './messages/routes';
import { operationsArea } from './operations/routes';
import { registrationArea } from './registration/routes';
import { scheduleArea } from './schedule/routes';
import { sessionsArea } from './sessions/routes';
import { syncArea } from './sync/routes';

export const AREAS = [
  accountsArea,
  importsArea,
  sessionsArea,
  registrationArea,
  billingArea,
  messagesArea,
  scheduleArea,
  emergencyArea,
  bandsArea,
  arrivalsArea,
  allocationArea,
  medicalArea,
  syncArea,
  operationsArea,
];
