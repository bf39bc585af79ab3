export default {
  storageFailed:
    'Bunkbell can’t open its storage on this device. Free some space, leave private browsing, and try again.',
  saveFailed: 'This wasn’t saved. Check that the device has free space, and try again.',
  otherTab: {
    takeOver: 'Roll calls and alerts are running in another tab. Use this tab instead',
    blocked: 'Bunkbell is open in another tab. Try again to carry on in this one.',
  },
  banner: {
    offline: 'No signal.',
    failing: 'Not syncing.',
    keepWorking: 'You can keep working offline.',
    savedMarks_one: '{{count}} mark is saved on this phone.',
    savedMarks_other: '{{count}} marks are saved on this phone.',
    savedRecords_one: '{{count}} record is saved on this phone.',
    savedRecords_other: '{{count}} records are saved on this phone.',
    refused_one: '{{count}} record was refused. See why',
    refused_other: '{{count}} records were refused. See why',
  },
  signOut: {
    title_one: '{{count}} record hasn’t been sent',
    title_other: '{{count}} records haven’t been sent',
    text: 'Nobody else will see what you recorded until you sign in on this phone again, with a signal.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  unsent: {
    title: 'Unsent records',
    record: 'Record',
    emptyTitle: 'Everything is sent',
    emptyText: 'What you record without a signal waits here until it can be sent.',
  },
} as const;
