import type { Payment } from '@bunkbell/core/billing/payments';

export const METHOD_LABELS: Record<Payment['method'], string> = {
  online: 'Online',
  cash: 'Cash',
  cheque: 'Cheque',
  transfer: 'Bank transfer',
};
