import { FORM_STEPS } from '@bunkbell/core/registration/form-steps';
import { Column, IconButton, ProgressBar, Row, Text } from '../../../components/common';
import { HeroPanel } from '../../../components/registration/HeroPanel';
import { useStrings } from '../../../i18n/useStrings';
import type { StepProps } from './useRegistrationForm';

export function StepHeader({ form, step, isDraftSaved, onBack }: StepProps & { onBack: () => void }) {
  const t = useStrings('registration');
  const stepNumber = FORM_STEPS.indexOf(step) + 1;
  const stepLabel = t('register.step', { number: stepNumber, total: FORM_STEPS.length });
  return (
    <HeroPanel>
      <Row>
        <IconButton variant="glass" icon="arrow-back" label={t('common:back')} onPress={onBack} />
        <Column grow>
          <Text variant="overline" color="softWhite">
            {stepLabel}
          </Text>
        </Column>
        {isDraftSaved && (
          <Text variant="small" color="softWhite">
            {t('draft.saved')}
          </Text>
        )}
      </Row>
      <ProgressBar onGradient value={stepNumber} total={FORM_STEPS.length} label={stepLabel} />
      <Text variant="title" color="white" role="heading">
        {t(`register.titles.${step}.lead`, { name: form.values.child.firstName.trim() })}
        {'\n'}
        <Text variant="title" color="amber">
          {t(`register.titles.${step}.accent`)}
        </Text>
      </Text>
    </HeroPanel>
  );
}
