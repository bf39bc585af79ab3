import { medicalRoutes } from '@bunkbell/core/medical/routes';
import {
  findStepWithFields,
  FORM_STEPS,
  getNextStep,
  STEP_SCHEMAS,
  type FormStep,
} from '@bunkbell/core/registration/form-steps';
import { submissionSchema } from '@bunkbell/core/registration/inputs';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import type { Child, Registration } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { useState } from 'react';
import { ApiError, getErrorMessage } from '../../../api/api-error';
import { callApi, uploadFile, type PickedFile } from '../../../api/client';
import { showToast } from '../../../components/common';
import { useDraftAutosave } from '../../../hooks/useDraft';
import { useForm, type Form } from '../../../hooks/useForm';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';
import { refreshQueries } from '../../../services/query-client';
import { getRegistrationDraftKey } from '../../../services/registration';
import { mergeLatestProfile, toSubmissionInput, type RegistrationValues } from './registration-values';

export interface RegistrationFormOptions {
  initialValues: RegistrationValues;
  familyChildren: Child[];
  /** The sessions that this child can be registered for. */
  sessions: Session[];
}

/** The state of the registration form: its values, its step, its draft and its submission. */
export function useRegistrationForm({ initialValues, familyChildren, sessions }: RegistrationFormOptions) {
  const t = useStrings('registration');
  const submitRegistration = useApiMutation(registrationRoutes.submitRegistration);
  const [photo, setPhoto] = useState<PickedFile>();
  // The step selects the form's schema, so it is state of its own. The copy in the values is for the draft.
  const [step, setStep] = useState(initialValues.step);
  const siblings = familyChildren.filter((child) => child.id !== initialValues.childId);
  const findSession = (values: RegistrationValues) => sessions.find(({ id }) => id === values.sessionId);

  const form: Form<RegistrationValues> = useForm({
    schema: STEP_SCHEMAS[step],
    initialValues,
    toInput: (values) => ({ ...toSubmissionInput(values, findSession(values)), siblings }),
    onSubmit: step === 'review' ? submitReview : showNextStep,
  });
  const draft = useDraftAutosave(getRegistrationDraftKey(initialValues.childId), form);
  const session = findSession(form.values);

  function showStep(nextStep: FormStep, changes?: Partial<RegistrationValues>): void {
    setStep(nextStep);
    form.setValues({ ...changes, step: nextStep });
  }

  function showNextStep(): void {
    const nextStep = getNextStep(step, form.values.hasSeenReview);
    if (nextStep !== 'review') return showStep(nextStep);
    // The last place can go while the form is being filled in, and the review must say so.
    void refreshQueries();
    showStep(nextStep, { hasSeenReview: true });
  }

  async function showRefusedStep({ code, fields }: ApiError): Promise<void> {
    const { childId } = form.values;
    if (code === 'medical_conflict' && childId) {
      const profile = await callApi(medicalRoutes.getMedicalProfile, { id: childId });
      return showStep('medical', mergeLatestProfile(form.values, profile));
    }
    // For a new child, a conflict means that another guardian has added the same child meanwhile.
    showStep(code === 'medical_conflict' ? 'child' : (findStepWithFields(Object.keys(fields)) ?? step));
  }

  async function finishRegistration({ childId, status }: Registration): Promise<void> {
    const name = form.values.child.firstName.trim();
    await draft.discardDraft();
    try {
      if (photo && childId) await uploadFile(registrationRoutes.setChildPhoto, { id: childId }, photo);
      showToast(t(status === 'waitlisted' ? 'register.waitlisted' : 'register.submitted', { name }));
    } catch (error) {
      showToast(t('register.photoFailed', { reason: getErrorMessage(error) }), 'warning');
    }
    await refreshQueries();
    openScreen('Home');
  }

  async function submitReview(): Promise<void> {
    // An earlier step can be invalid by now: it was left through Back, or its session has changed.
    const input = { ...toSubmissionInput(form.values, session), siblings: [] };
    const invalidStep = FORM_STEPS.find((candidate) => !STEP_SCHEMAS[candidate].safeParse(input).success);
    if (invalidStep) {
      showToast(t('register.checkStep'), 'warning');
      return showStep(invalidStep);
    }
    try {
      await finishRegistration(await submitRegistration(submissionSchema.parse(input)));
    } catch (error) {
      if (error instanceof ApiError) await showRefusedStep(error);
      throw error;
    }
  }

  function choosePhoto(file: PickedFile | undefined): void {
    setPhoto(file);
    form.setValues({ hasChosenPhoto: file !== undefined });
  }

  return { form, step, showStep, session, sessions, familyChildren, photo, choosePhoto, isDraftSaved: draft.isSaved };
}

export type StepProps = ReturnType<typeof useRegistrationForm>;
