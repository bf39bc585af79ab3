import type { Session } from '../sessions/schemas';
import type { LineItem } from './line-items';
import { sumAmounts, type AmountMinor } from './money';

type SessionPrices = Pick<Session, 'feeMinor' | 'depositMinor' | 'siblingDiscountPercent' | 'extras'>;
export type PricedSession = SessionPrices & Pick<Session, 'dueDate' | 'startDate'>;

/** A session's prices at the time of registering, with only the chosen extras. The registration stores it. */
export type Pricing = SessionPrices & { dueDate: string };

type QuoteLine = Pick<LineItem, 'kind' | 'purpose' | 'label' | 'amountMinor'>;

export function createPricing(session: PricedSession, extraIds: readonly string[] = []): Pricing {
  return {
    feeMinor: session.feeMinor,
    depositMinor: session.depositMinor,
    siblingDiscountPercent: session.siblingDiscountPercent,
    extras: session.extras.filter(({ id }) => extraIds.includes(id)),
    dueDate: session.dueDate ?? session.startDate,
  };
}

/** The charges for one place. The registration form shows these lines, and the server posts the same ones. */
export function createQuote(pricing: Pricing, hasSibling: boolean): { lines: QuoteLine[]; totalMinor: AmountMinor } {
  const { feeMinor, depositMinor, siblingDiscountPercent, extras } = pricing;
  // Half a minor unit rounds in the family's favour.
  const discountMinor = hasSibling ? Math.round((feeMinor * siblingDiscountPercent) / 100) : 0;
  const allLines: QuoteLine[] = [
    { kind: 'fee', purpose: 'deposit', label: 'Deposit', amountMinor: depositMinor },
    { kind: 'fee', purpose: null, label: 'Session fee', amountMinor: feeMinor - depositMinor },
    ...extras.map(({ label, amountMinor }) => ({ kind: 'extra' as const, purpose: null, label, amountMinor })),
    {
      kind: 'discount',
      purpose: 'siblingDiscount',
      label: `Sibling discount (${siblingDiscountPercent}%)`,
      amountMinor: -discountMinor,
    },
  ];
  // A free extra keeps its line, which is the record that it was chosen.
  const lines = allLines.filter((line) => line.amountMinor !== 0 || line.kind === 'extra');
  return { lines, totalMinor: sumAmounts(lines) };
}
