import type { ConfigContext } from 'expo/config';

/** Adds the operator's build settings to app.json: their application id, and links from their server's host. */
export default function applyBuildSettings({ config }: ConfigContext): ConfigContext['config'] {
  const applicationId = process.env.BUNKBELL_APPLICATION_ID ?? config.android?.package;
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: applicationId,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      ...config.android,
      package: applicationId,
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/app' }],
      })),
    },
  };
}
