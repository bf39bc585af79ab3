import { FORM_STEPS, type FormStep } from '@bunkbell/core/registration/form-steps';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { EmptyState, Notice, Screen } from '../../../components/common';
import { ConsentFields } from '../../../components/registration/ConsentFields';
import { ContactFields } from '../../../components/registration/ContactFields';
import { useStrings } from '../../../i18n/useStrings';
import { goBack } from '../../../navigation/navigate';
import { ChildStep } from './ChildStep';
import { MedicalStep } from './MedicalStep';
import { ReviewStep } from './ReviewStep';
import { SessionStep } from './SessionStep';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import { useRegistrationForm, type RegistrationFormOptions, type StepProps } from './useRegistrationForm';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function ContactsStep({ form }: StepProps) {
  return <ContactFields bindField={form.bindField} />;
}

function ConsentsStep({ form, session }: StepProps) {
  return session && <ConsentFields consents={session.consents} bindField={form.bindField} />;
}

const STEP_COMPONENTS: Record<FormStep, ComponentType<StepProps>> = {
  child: ChildStep,
  session: SessionStep,
  contacts: ContactsStep,
  medical: MedicalStep,
  consents: ConsentsStep,
  review: ReviewStep,
};

export function RegistrationForm(options: RegistrationFormOptions) {
  const t = useStrings('registration');
  const navigation = useNavigation();
  const stepProps = useRegistrationForm(options);
  const { form, step, showStep, session, sessions } = stepProps;
  const previousStep = FORM_STEPS[FORM_STEPS.indexOf(step) - 1];

  // Android's back button and the iOS swipe go back one step, as the arrow in the header does.
  usePreventRemove(previousStep !== undefined && !form.isSubmitting, ({ data: { action } }) => {
    if (previousStep && BACK_ACTION_TYPES.includes(action.type)) showStep(previousStep);
    else navigation.dispatch(action);
  });

  if (sessions.length === 0 && form.values.sessionId === '') {
    return (
      <Screen title={t('register.title')}>
        <EmptyState icon="calendar" title={t('session.emptyTitle')} text={t('session.emptyText')} />
      </Screen>
    );
  }

  const StepContent = STEP_COMPONENTS[step];
  return (
    <Screen
      key={step}
      title={t('register.title')}
      header={<StepHeader {...stepProps} onBack={previousStep ? () => showStep(previousStep) : goBack} />}
      footer={<StepFooter {...stepProps} />}
    >
      {!session && form.values.sessionId !== '' && (
        <Notice
          tone="danger"
          text={t('session.closed')}
          onPress={step === 'child' || step === 'session' ? undefined : () => showStep('session')}
        />
      )}
      <StepContent {...stepProps} />
    </Screen>
  );
}
