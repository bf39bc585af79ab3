import { create } from 'zustand';

/** Separate from `medical.ts`, so that the menu does not load the device database. */
export const useMedicalBadgeStore = create(() => ({ badgeCount: 0 }));

export function useMedicalBadgeCount(): number {
  return useMedicalBadgeStore((state) => state.badgeCount);
}
