import which from 'which';

// The address bar's popups cost a second of CPU per context. The flag replaces Playwright's own, so the features
// that it disables to stay off the network and to navigate reliably are repeated.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'DialMediaRouteProvider',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
  'HttpsUpgrades',
  'PaintHolding',
  'DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
];

export function getLaunchOptions(extraArguments = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  // Date inputs follow the browser's own language, not the context's locale.
  return {
    executablePath,
    env: { ...process.env, LANGUAGE: 'en_GB' },
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES}`, ...extraArguments],
  };
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const WIDE_VIEWPORT = { width: 1280, height: 844 };

/** Opens the app in a new browser context, which is a separate device, already signed in as `user`. */
export async function openAppPage(browser, serverUrl, user, screenPath = '/', contextOptions = {}) {
  const { beforeLoad, ...options } = contextOptions;
  const localStorage = user ? [{ name: 'bunkbell.token', value: user.token }] : [];
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    // Precaching the whole app is slow, so only tests of the offline start allow the service worker.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(`/app${screenPath}`);
  return page;
}
