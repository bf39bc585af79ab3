import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { Profile } from '@bunkbell/core/accounts/schemas';
import { replaceEqualDeep } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { deleteSavedFiles } from '../device/save-file';
import { APP_AREAS } from '../navigation/areas';
import { pruneImageCache } from '../storage/image-cache';
import { secureStorage } from '../storage/secure-storage';
import { clearUserValues, readUserValue, writeUserValue } from '../storage/user-storage';
import { clearSignIn, getToken, useSignInStore } from '../store/sign-in-store';
import { clearUserQueries } from './query-client';

const TOKEN_KEY = 'bunkbell.token';
const PROFILE_KEY = 'profile';

/** Signs in with a token that the server has just issued. The navigator then shows the user's first screen. */
export async function completeSignIn(token: string): Promise<void> {
  const profile = await callApi(accountsRoutes.getProfile, {}, { token });
  await secureStorage.setItem(TOKEN_KEY, token);
  await writeUserValue(PROFILE_KEY, profile);
  useSignInStore.setState({ signIn: { token, profile } });
}

/** Restores the stored sign-in. It needs no network while the profile is cached. */
export async function restoreSignIn(): Promise<void> {
  try {
    const [token, profile] = await Promise.all([secureStorage.getItem(TOKEN_KEY), readUserValue<Profile>(PROFILE_KEY)]);
    if (token && profile) useSignInStore.setState({ signIn: { token, profile } });
    // The iOS keychain outlives a reinstall, and the cached profile does not.
    else if (token) await completeSignIn(token);
  } finally {
    useSignInStore.setState({ isRestored: true });
  }
}

export async function refreshProfile(): Promise<void> {
  const { signIn } = useSignInStore.getState();
  if (!signIn) return;
  const profile = replaceEqualDeep(signIn.profile, await callApi(accountsRoutes.getProfile, {}));
  if (profile === signIn.profile || getToken() !== signIn.token) return;
  useSignInStore.setState({ signIn: { ...signIn, profile } });
  await writeUserValue(PROFILE_KEY, profile);
}

/** Signs out at the user's request. Any area may ask them to confirm first. */
export async function signOut(): Promise<void> {
  for (const area of APP_AREAS) {
    if (area.confirmSignOut && !(await area.confirmSignOut())) return;
  }
  const token = getToken();
  clearSignIn();
  // Signing out works offline too: the device forgets the token, and the server expires it.
  await callApi(accountsRoutes.signOut, {}, { token }).catch(() => undefined);
}

/** Removes from the device everything that was downloaded or drafted under `profile`. */
export async function clearUserData(profile: Profile): Promise<void> {
  clearUserQueries();
  await Promise.all([
    secureStorage.removeItem(TOKEN_KEY),
    clearUserValues(),
    ...APP_AREAS.map(async (area) => area.clearUserData?.(profile)),
    pruneImageCache(new Set()),
  ]);
  deleteSavedFiles();
}
