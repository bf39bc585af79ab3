import { feeRoutes } from '@bunkbell/core/billing/fee-routes';
import { createPricing, createQuote } from '@bunkbell/core/billing/quote';
import { useApiQuery } from '../../../services/api-hooks';
import type { StepProps } from './useRegistrationForm';

/** The charges for the chosen session and extras, once the sibling discount is known. */
export function useQuote({ form, session }: Pick<StepProps, 'form' | 'session'>) {
  const { childId, extraIds } = form.values;
  const eligibility = useApiQuery(feeRoutes.getSiblingEligibility, { childId }).data;
  return session && eligibility && createQuote(createPricing(session, extraIds), eligibility.hasSibling);
}
