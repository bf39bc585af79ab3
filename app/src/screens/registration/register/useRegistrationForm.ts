import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { findStepWithFields, FORM_STEPS, STEP_SCHEMAS, type FormStep } from '@bunkbell/core/registration/form-steps';
import { submissionSchema } from '@bunkbell/core/registration/inputs';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import type { Child, Registration } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { useState } from 'react';
import { ApiError, getErrorMessage } from '../../../api/api-error';
import { callApi, uploadFile, type PickedFile } from '../../../api/client';
import { showToast } from '../../../components/common';
import { toMedicalFormValues } from '../../../components/medical/medical-form';
import { useDraftAutosave } from '../../../hooks/useDraft';
import { useForm, type Form } from '../../../hooks/useForm';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useApiMutation } from '../../../services/api-hooks';
import { refreshQueries } from '../../../services/query-client';
import { getRegistrationDraftKey } from '../../../services/registration';
import { toSubmissionInput, type RegistrationValues } from './registration-values';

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
  const [step, setStep] = useState(initialValues.step);
  const siblings = familyChildren.filter((child) => child.id !== initialValues.childId);
  const findSession = (values: RegistrationValues) => sessions.find(({ id }) => id === values.sessionId);

  const form: Form<RegistrationValues> = useForm({
    schema: STEP_SCHEMAS[step],
    initialValues,
    toInput: (values) => ({ ...toSubmissionInput(values, findSession(values)), siblings }),
    onSubmit: completeStep,
  });
  const draft = useDraftAutosave(getRegistrationDraftKey(initialValues.childId), form);
  const session = findSession(form.values);

  function showStep(nextStep: FormStep): void {
    setStep(nextStep);
    form.setValues({ step: nextStep });
  }

  async function showRefusedStep({ code, fields }: ApiError): Promise<void> {
    if (code === 'medical_conflict' && form.values.childId) {
      const profile = await callApi(medicalRoutes.getMedicalProfile, { id: form.values.childId });
      setStep('medical');
      return form.setValues({ step: 'medical', medical: toMedicalFormValues(profile), isMedicalConfirmed: false });
    }
    showStep(findStepWithFields(Object.keys(fields)) ?? step);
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

  async function completeStep(): Promise<void> {
    const nextStep = FORM_STEPS[FORM_STEPS.indexOf(step) + 1];
    if (nextStep) return showStep(nextStep);
    // The review links back to every step, and a step can be left through Back without passing its checks.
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
