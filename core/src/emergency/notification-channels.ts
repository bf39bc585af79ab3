/**
 * The values of a push's `data.channelId`, which are also the ids of the Android channels. `alarm` plays the alarm
 * sound, and `silent` vibrates once. A push without one uses `general`.
 */
export type NotificationChannelId = 'alarm' | 'silent' | 'general';
