import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../common';

/** An amount in a column of amounts. A credit is green, and has a minus sign. */
export function Amount({ amountMinor, isTotal }: { amountMinor: number; isTotal?: boolean }) {
  const { formatMoney } = useFormatters();
  return (
    <Text tabular variant={isTotal ? 'heading' : 'strong'} color={amountMinor < 0 ? 'good' : 'text'}>
      {formatMoney(amountMinor)}
    </Text>
  );
}
