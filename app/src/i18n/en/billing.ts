export default {
  extras: 'Extras',
  total: 'Total',
  dueBy: 'Due by {{date}}',
  state: {
    nothingToPay: 'Nothing to pay yet',
    processing: 'Processing',
    paid: 'Paid',
    credit: 'Paid · {{amount}} credit',
    owing: '{{amount}} to pay',
    overdue: '{{amount}} overdue',
  },
} as const;
