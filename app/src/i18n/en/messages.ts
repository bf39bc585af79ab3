export default {
  emailCopies: {
    label: 'Email me a copy of each message',
    description: 'Emails about places and payments always come.',
  },
} as const;
