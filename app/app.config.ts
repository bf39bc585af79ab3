import type { ConfigContext } from 'expo/config';

/** Adds the operator's build settings, which docs/phone-apps.md lists, to app.json. */
export default function applyBuildSettings({ config }: ConfigContext): ConfigContext['config'] {
  const applicationId = process.env.BUNKBELL_APPLICATION_ID ?? config.android?.package;
  const buildNumber = process.env.BUNKBELL_BUILD_NUMBER ?? '1';
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: applicationId,
      buildNumber,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      ...config.android,
      package: applicationId,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.BUNKBELL_GOOGLE_SERVICES_FILE,
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/app' }],
      })),
    },
  };
}
