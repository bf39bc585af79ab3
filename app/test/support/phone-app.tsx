import { cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { merge } from 'es-toolkit/object';
import { Linking, Platform } from 'react-native';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../../dev/demo/logins';
import { App } from '../../App';
import { callApi, setServerUrl } from '../../src/api/client';
import { realDevicePorts } from '../../src/device/ports';
import { queryClient } from '../../src/services/query-client';
import { clearUserData } from '../../src/services/sign-in';
import { secureStorage } from '../../src/storage/secure-storage';
import { useSignInStore } from '../../src/store/sign-in-store';

const SERVER_URL = JSON.parse(process.env.BUNKBELL_TEST_SERVER_URLS)[Platform.OS];

configure({ asyncUtilTimeout: 40_000 });
setServerUrl(SERVER_URL);
// Garbage-collection timers would keep Jest's worker alive.
queryClient.setDefaultOptions(
  merge(queryClient.getDefaultOptions(), { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } }),
);

beforeEach(() => {
  // Updates arrive from a real server, and so outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
});

afterEach(async () => {
  const { signIn } = useSignInStore.getState();
  useSignInStore.setState(useSignInStore.getInitialState());
  if (signIn) await clearUserData(signIn.profile);
  queryClient.clear();
  expect(console.error).not.toHaveBeenCalled();
});

/** Resolves to a new token for `login`, a key of `DEMO_LOGINS`. */
export async function createToken(login) {
  return (await callApi(accountsRoutes.signIn, { email: DEMO_LOGINS[login].email, password: DEMO_PASSWORD })).token;
}

/** Starts or restarts the app with `login`'s token in the keychain, through a link to `screenPath`. Both are optional. */
export async function launchApp(login, screenPath) {
  await cleanupAsync();
  if (login) await secureStorage.setItem('bunkbell.token', await createToken(login));
  Linking.getInitialURL.mockResolvedValue(screenPath && `${SERVER_URL}/app${screenPath}`);
  render(<App serverUrl={SERVER_URL} ports={realDevicePorts} />);
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false, busy: false });
  await waitFor(() => expect(button).not.toHaveStyle({ pointerEvents: 'none' }));
  fireEvent.press(button);
}

export function waitUntilRemoved(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
