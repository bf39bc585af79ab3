import type { User } from '@bunkbell/core/accounts/schemas';
import type { MedicalProfile } from '@bunkbell/core/medical/profile';
import type { FormStep } from '@bunkbell/core/registration/form-steps';
import type { Child } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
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
  childId?: string;
  child: ChildFormValues;
  /** The photo itself is not stored, so a restored draft asks for it again. */
  hasChosenPhoto: boolean;
  sessionId: string;
  extraIds: string[];
  medical: MedicalFormValues;
  isMedicalConfirmed: boolean;
  consents: TickedConsents;
}

interface KnownDetails {
  user: User;
  sessionId?: string;
  /** The child being registered again, or else a sibling. */
  sourceChild?: Child;
  /** The medical profile of `sourceChild`. */
  profile?: MedicalProfile;
  isReturning: boolean;
}

/** A returning child reuses everything. A sibling reuses the last name, contacts, collectors and GP. */
export function createInitialValues(details: KnownDetails): RegistrationValues {
  const { user, sessionId = '', sourceChild, profile, isReturning } = details;
  const ownContact = { name: user.name, relationship: t('common:role.parent'), phone: user.phone ?? '' };
  return {
    id: randomUUID(),
    step: 'child',
    childId: isReturning ? sourceChild?.id : undefined,
    child: toChildFormValues(isReturning ? sourceChild : { lastName: sourceChild?.lastName }),
    hasChosenPhoto: false,
    sessionId,
    extraIds: [],
    emergencyContacts: sourceChild?.emergencyContacts.length ? sourceChild.emergencyContacts : [ownContact],
    collectors: sourceChild?.collectors ?? [],
    medical: isReturning
      ? toMedicalFormValues(profile)
      : { ...toMedicalFormValues(), gpDetails: profile?.gpDetails ?? '' },
    isMedicalConfirmed: false,
    consents: {},
  };
}

/** The input of `submissionSchema`, and of each step's schema. */
export function toSubmissionInput(values: RegistrationValues, session: Session | undefined) {
  return {
    ...values,
    sessionId: session?.id,
    extraIds: values.extraIds.filter((extraId) => session?.extras.some((extra) => extra.id === extraId)),
    medical: toMedicalInput(values.medical),
    // Only details that were already on record need confirming.
    isMedicalConfirmed: values.isMedicalConfirmed || values.medical.updatedAt === null,
    ...toConsentsInput(session?.consents ?? [], values.consents),
  };
}
