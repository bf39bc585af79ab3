import type { AppArea } from '../area';
import { accountsArea, type AccountsParamList } from './accounts';
import { allocationArea, type AllocationParamList } from './allocation';
import { arrivalsArea, type ArrivalsParamList } from './arrivals';
import { bandsArea, type BandsParamList } from './bands';
import { billingArea, type BillingParamList } from './billing';
import { emergencyArea, type EmergencyParamList } from './emergency';
import { importsArea, type ImportsParamList } from './imports';
import { medicalArea, type MedicalParamList } from './medical';
import { messagesArea, type MessagesParamList } from './messages';
import { operationsArea, type OperationsParamList } from './operations';
import { registrationArea, type RegistrationParamList } from './registration';
import { rollcallArea, type RollcallParamList } from './rollcall';
import { scheduleArea, type ScheduleParamList } from './schedule';
import { sessionsArea, type SessionsParamList } from './sessions';
import { syncArea, type SyncParamList } from './sync';

export type ScreenParamList = AccountsParamList &
  ImportsParamList &
  SessionsParamList &
  RegistrationParamList &
  BillingParamList &
  MessagesParamList &
  ScheduleParamList &
  RollcallParamList &
  EmergencyParamList &
  BandsParamList &
  ArrivalsParamList &
  AllocationParamList &
  MedicalParamList &
  SyncParamList &
  OperationsParamList;

export type ScreenName = keyof ScreenParamList;

/** The first screen of the first area is what a signed-out user sees. */
export const APP_AREAS: AppArea[] = [
  accountsArea,
  importsArea,
  sessionsArea,
  registrationArea,
  billingArea,
  messagesArea,
  scheduleArea,
  rollcallArea,
  emergencyArea,
  bandsArea,
  arrivalsArea,
  allocationArea,
  medicalArea,
  syncArea,
  operationsArea,
];
