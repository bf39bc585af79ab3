export default {
  notifications: {
    channels: { alarm: 'Evacuations', silent: 'Lockdowns', general: 'Messages and updates' },
    openSettings: 'Open settings',
    notNow: 'Not now',
    team: {
      off: 'Notifications are off, so you could miss an emergency. Turn them on.',
      denied: 'Notifications are blocked, so you could miss an emergency. Allow them in this browser’s site settings.',
      unsupported: 'This browser can’t show notifications. Keep Bunkbell open to get emergency alerts.',
      title: 'Get emergency alerts',
      reason: 'Bunkbell uses notifications to tell you about an evacuation or a lockdown when it isn’t on your screen.',
    },
    family: {
      offer: 'Get a notification when the camp sends a message.',
      title: 'Hear from camp straight away',
      reason: 'Bunkbell uses notifications to tell you when the camp team sends you a message.',
    },
  },
} as const;
