import type { User } from '@bunkbell/core/accounts/schemas';
import { createPricing, createQuote } from '@bunkbell/core/billing/quote';
import { mergeAnswers } from '@bunkbell/core/medical/merge-answers';
import type { MedicalProfile } from '@bunkbell/core/medical/profile';
import type { FormStep } from '@bunkbell/core/registration/form-steps';
import type { Child } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { toMedicalFormValues, toMedicalInput, type MedicalFormValues } from '../../../components/medical/medical-form';
import { toChildFormValues, type ChildFormValues } from '../../../components/registration/ChildFields';
import { toConsentsInput, type TickedConsents } from '../../../components/registration/ConsentFields';
import type { ContactFormValues } from '../../../components/registration/ContactFields';

/** Plain JSON, because it is also the stored draft. */
export interface RegistrationValues extends ContactFormValues {
  /** Part of the draft, so that a submit repeated after a restart is recognised. */
  id: string;
  step: FormStep;
  hasSeenReview: boolean;
  childId?: string;
  child: ChildFormValues;
  /** What was on record for a returning child when the form was started. */
  baseDetails?: Pick<RegistrationValues, 'child' | 'emergencyContacts' | 'collectors'>;
  /** The photo itself is not stored, so a restored draft asks for it again. */
  hasChosenPhoto: boolean;
  sessionId: string;
  extraIds: string[];
  medical: MedicalFormValues;
  /** The stored profile that `medical` was edited from. */
  baseProfile?: MedicalProfile;
  isMedicalConfirmed: boolean;
  consents: TickedConsents;
}

export interface ChildRecord {
  child: Child;
  profile: MedicalProfile;
}

interface KnownDetails {
  user: User;
  sessionId?: string;
  /** The child being registered, if they have been before or were imported. */
  own?: ChildRecord;
  sibling?: ChildRecord;
}

/** Starts from the child's own record. A sibling supplies a missing last name, contacts, collectors and GP. */
export function createInitialValues({ user, sessionId = '', own, sibling }: KnownDetails): RegistrationValues {
  const userContact = { name: user.name, relationship: t('common:role.parent'), phone: user.phone ?? '' };
  const ownDetails = {
    child: toChildFormValues(own?.child ?? { lastName: sibling?.child.lastName }),
    emergencyContacts: own?.child.emergencyContacts.length ? own.child.emergencyContacts : [userContact],
    collectors: own?.child.collectors ?? [],
  };
  const { emergencyContacts, collectors } = sibling?.child.emergencyContacts.length ? sibling.child : ownDetails;
  const medical = toMedicalFormValues(own?.profile);
  return {
    id: randomUUID(),
    step: 'child',
    hasSeenReview: false,
    childId: own?.child.id,
    child: ownDetails.child,
    emergencyContacts,
    collectors,
    baseDetails: own && ownDetails,
    hasChosenPhoto: false,
    sessionId,
    extraIds: [],
    medical: { ...medical, gpDetails: medical.gpDetails || (sibling?.profile.gpDetails ?? '') },
    baseProfile: own?.profile,
    isMedicalConfirmed: false,
    consents: {},
  };
}

/** A record that has changed since the draft began wins, so that an old draft cannot restore a removed collector. */
export function restoreDraft(draft: RegistrationValues, { baseDetails }: RegistrationValues): RegistrationValues {
  return isEqual(draft.baseDetails, baseDetails) ? draft : { ...draft, ...baseDetails, baseDetails };
}

/** The input of `submissionSchema`, and of each step's schema. */
export function toSubmissionInput(values: RegistrationValues, session: Session | undefined) {
  return {
    ...values,
    sessionId: session?.id,
    extraIds: values.extraIds.filter((extraId) => session?.extras.some((extra) => extra.id === extraId)),
    listPriceMinor: session && createQuote(createPricing(session, values.extraIds), false).totalMinor,
    medical: toMedicalInput(values.medical),
    // Only details that were already on record need confirming.
    isMedicalConfirmed: values.isMedicalConfirmed || values.medical.updatedAt === null,
    ...toConsentsInput(session?.consents ?? [], values.consents),
  };
}

/** Keeps both the parent's typing and what someone else has saved since, and asks for confirmation again. */
export function mergeLatestProfile(values: RegistrationValues, profile: MedicalProfile): Partial<RegistrationValues> {
  const answers = mergeAnswers(values.baseProfile ?? profile, toMedicalInput(values.medical), profile);
  return {
    medical: toMedicalFormValues({ ...answers, updatedAt: profile.updatedAt }),
    baseProfile: profile,
    isMedicalConfirmed: false,
  };
}
