import { LIMITS } from '@bunkbell/core/common/limits';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import type { Child } from '@bunkbell/core/registration/schemas';
import { useApiList, useApiQuery } from './api-hooks';

/** The signed-in parent's children. */
export function useChildren() {
  return useApiList(childRoutes.listChildren, { limit: LIMITS.pageSize });
}

export function useChild(id: string) {
  return useApiQuery(childRoutes.getChild, { id });
}

/** Each child on record has a draft of their own, and there is one for a new child. */
export function getRegistrationDraftKey(childId = 'new'): string {
  return `registration.v1.${childId}`;
}

/** True for a draft that the server saved although its reply never arrived. */
export function isDraftSubmitted(draft: { id: string }, children: Child[]): boolean {
  return children.some((child) => child.registrations.some((registration) => registration.id === draft.id));
}
