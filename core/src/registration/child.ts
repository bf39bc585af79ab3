export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export function getFullName(child: { firstName: string; lastName: string }): string {
  return `${child.firstName} ${child.lastName}`;
}
