import type { Profile } from '@bunkbell/core/accounts/schemas';
import { create } from 'zustand';

export interface SignIn {
  token: string;
  profile: Profile;
}

interface SignInState {
  /** False until the stored sign-in has been read. */
  isRestored: boolean;
  signIn: SignIn | null;
}

export const useSignInStore = create<SignInState>(() => ({ isRestored: false, signIn: null }));

export function getToken(): string | undefined {
  return useSignInStore.getState().signIn?.token;
}

/** Returns the user to Sign in. `app-lifecycle` observes this and clears their data from the device. */
export function clearSignIn(): void {
  useSignInStore.setState({ signIn: null });
}
