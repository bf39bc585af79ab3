import { formatAmountText, parseAmount } from '@bunkbell/core/billing/amount-text';
import { useLocales } from 'expo-localization';
import { useProfile } from '../../hooks/useProfile';
import { TextField, type TextFieldProps } from '../common/TextField';

/** Converts between a `MoneyField`'s text and minor units of the organisation's currency. */
export function useAmountText() {
  const { currency } = useProfile().organisation;
  const [{ languageTag }] = useLocales();
  return {
    formatAmountField: (amountMinor: number) => formatAmountText(amountMinor, currency, languageTag),
    /** For a form's `toInput`. Text that is not an amount gives null, which `amountMinorSchema` refuses. */
    parseAmountField: (text: string) => parseAmount(text, currency, languageTag),
  };
}

export function MoneyField(props: TextFieldProps) {
  const { formatAmountField } = useAmountText();
  return <TextField kind="decimal" icon="cash-outline" maxLength={20} placeholder={formatAmountField(0)} {...props} />;
}
