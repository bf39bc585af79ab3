import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { useApiQuery } from './api-hooks';

export function useAllocations(sessionId: string) {
  return useApiQuery(allocationRoutes.getAllocations, { sessionId });
}
