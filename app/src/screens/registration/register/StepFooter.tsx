import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { StyleSheet } from 'react-native';
import { Button, Column, Text } from '../../../components/common';
import { isMedicalFormComplete } from '../../../components/medical/medical-form';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { useQuote } from './useQuote';
import type { StepProps } from './useRegistrationForm';

export function StepFooter({ form, step, session }: StepProps) {
  const t = useStrings('registration');
  const { formatMoney } = useFormatters();
  const quote = useQuote({ form, session });
  const isFull = session !== undefined && countAvailablePlaces(session) === 0;

  function getButtonLabel(): string {
    if (step === 'review') return t(isFull ? 'register.joinWaitlist' : 'register.submit');
    const isLeftForLater = step === 'medical' && !isMedicalFormComplete(form.values.medical);
    return t(isLeftForLater ? 'register.finishLater' : 'common:continue');
  }

  return (
    <>
      {quote && step !== 'child' && (
        <Column gap="none" style={styles.total}>
          <Text variant="small" color="softText">
            {t(isFull ? 'register.totalIfPlaced' : 'register.total')}
          </Text>
          <Text variant="heading">{formatMoney(quote.totalMinor)}</Text>
        </Column>
      )}
      <Button grow label={getButtonLabel()} onPress={form.submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexShrink: 1 } });
