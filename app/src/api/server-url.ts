const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!configuredUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the phone app is built');

export const SERVER_URL = configuredUrl.replace(/\/$/, '');
