import { mergeAnswers } from '@bunkbell/core/medical/merge-answers';
import { medicalInputSchema, type MedicalInput, type MedicalProfile } from '@bunkbell/core/medical/profile';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import * as z from 'zod';
import { ApiError } from '../../api/api-error';
import { callApi } from '../../api/client';
import { useForm, type Form } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { goBack } from '../../navigation/navigate';
import { Button, Card, joinDetails, Notice, Screen, showToast, Text } from '../common';
import { AnswerChanges } from './AnswerChanges';
import { isMedicalFormComplete, toMedicalFormValues, toMedicalInput, type MedicalFormValues } from './medical-form';
import { MedicalFields } from './MedicalFields';

const editorSchema = z.object({ medical: medicalInputSchema });

interface MedicalEditorProps {
  childName?: string;
  profile: MedicalProfile;
  saveProfile: (input: MedicalInput & { id: string }) => Promise<unknown>;
  /** Content above the questions. */
  children?: ReactNode;
}

function MedicalForm({
  childName,
  profile,
  saveProfile,
  children,
  onStale,
}: MedicalEditorProps & { onStale: (updatedAt: string | null) => void }) {
  const t = useStrings('medical');
  const { formatInstant } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [baseProfile, setBaseProfile] = useState(profile);
  const [overtakenProfile, setOvertakenProfile] = useState<MedicalProfile>();

  async function mergeConcurrentEdit(): Promise<void> {
    const latestProfile = await callApi(medicalRoutes.getMedicalProfile, { id: profile.childId });
    const answers = mergeAnswers(baseProfile, toMedicalInput(form.values.medical), latestProfile);
    form.setValues({ medical: toMedicalFormValues({ ...answers, updatedAt: latestProfile.updatedAt }) });
    setOvertakenProfile(baseProfile);
    setBaseProfile(latestProfile);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const form: Form<{ medical: MedicalFormValues }> = useForm({
    schema: editorSchema,
    initialValues: { medical: toMedicalFormValues(baseProfile) },
    toInput: ({ medical }) => ({ medical: toMedicalInput(medical) }),
    onSubmit: async ({ medical }) => {
      try {
        await saveProfile({ ...medical, id: profile.childId });
      } catch (error) {
        if (error instanceof ApiError && error.code === 'medical_conflict') return mergeConcurrentEdit();
        throw error;
      }
      if (isMedicalFormComplete(form.values.medical)) showToast(t('common:saved'));
      else showToast(t('editor.savedIncomplete'), 'warning');
      goBack();
    },
  });
  useUnsavedChangesGuard(form);
  const isUntouched = !form.isDirty && !form.isSubmitting && !overtakenProfile;
  useEffect(() => {
    if (isUntouched && profile.updatedAt !== baseProfile.updatedAt) onStale(profile.updatedAt);
  }, [isUntouched, profile.updatedAt, baseProfile.updatedAt, onStale]);

  return (
    <Screen
      gradient="medical"
      title={t('editor.title')}
      subtitle={joinDetails(
        childName,
        baseProfile.updatedAt && t('editor.updated', { time: formatInstant(baseProfile.updatedAt) }),
      )}
      scrollRef={scrollRef}
      footer={<Button grow label={t('common:save')} onPress={form.submitForm} />}
    >
      {overtakenProfile && (
        <Card>
          <Text variant="heading">{t('editor.conflictTitle')}</Text>
          <Notice tone="danger" text={t('editor.conflictText')} />
          <AnswerChanges before={overtakenProfile} after={baseProfile} />
        </Card>
      )}
      {!baseProfile.isComplete && <Notice tone="warning" text={t('editor.incomplete')} />}
      {children}
      <MedicalFields bindField={form.bindField} />
      <Notice icon="lock-closed" text={t('editor.privacy')} />
    </Screen>
  );
}

/** The screen on which a guardian or a medic edits a child's medical details. Until edited, it follows `profile`. */
export function MedicalEditor(props: MedicalEditorProps) {
  const [formVersion, setFormVersion] = useState(props.profile.updatedAt);
  return <MedicalForm key={`${props.profile.childId}/${formVersion}`} onStale={setFormVersion} {...props} />;
}
