import { feeRoutes } from '@bunkbell/core/billing/fee-routes';
import { createPricing, createQuote, type PricedSession } from '@bunkbell/core/billing/quote';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiQuery } from '../../services/api-hooks';
import { CardList, ListRow } from '../common';
import { QueryPlaceholder } from '../common/QueryView';
import { Amount } from './Amount';

interface QuoteCardProps {
  session: PricedSession;
  extraIds: readonly string[];
  /** Omitted for a child who is not saved yet. */
  childId?: string;
}

/** What a place will cost the signed-in parent, line by line. */
export function QuoteCard({ session, extraIds, childId }: QuoteCardProps) {
  const t = useStrings('billing');
  const { formatDate, getToday } = useFormatters();
  const eligibility = useApiQuery(feeRoutes.getSiblingEligibility, { childId });
  if (!eligibility.data) return <QueryPlaceholder query={eligibility} />;

  const pricing = createPricing(session, extraIds);
  const { lines, totalMinor } = createQuote(pricing, eligibility.data.hasSibling);
  const showsDueDate = totalMinor > 0 && pricing.dueDate >= getToday();
  return (
    <CardList>
      {lines.map((line, index) => (
        <ListRow key={index} title={line.label} trailing={<Amount amountMinor={line.amountMinor} />} />
      ))}
      <ListRow
        title={t('total')}
        subtitle={showsDueDate ? t('dueBy', { date: formatDate(pricing.dueDate, 'dayMonth') }) : null}
        trailing={<Amount isTotal amountMinor={totalMinor} />}
      />
    </CardList>
  );
}
