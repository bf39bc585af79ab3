import { hasAnyRole, type Role } from '@bunkbell/core/accounts/roles';
import type { Profile } from '@bunkbell/core/accounts/schemas';
import { useState } from 'react';
import { useSignInStore } from '../store/sign-in-store';

/** The signed-in user and their organisation. For screens that need a sign-in. */
export function useProfile(): Profile {
  const currentProfile = useSignInStore((state) => state.signIn?.profile);
  // A screen can render once more between sign-out and its unmount.
  const [profileAtMount] = useState(currentProfile);
  const profile = currentProfile ?? profileAtMount;
  if (!profile) throw new Error('useProfile was called while signed out');
  return profile;
}

export function useHasRole(...roles: Role[]): boolean {
  return hasAnyRole(useProfile().user.roles, roles);
}
