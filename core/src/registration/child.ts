import { foldSearchText } from '../common/search';

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export function getFullName(child: { firstName: string; lastName: string }): string {
  return `${child.firstName} ${child.lastName}`;
}

interface ChildIdentity {
  firstName: string;
  lastName: string;
  dob: string;
}

/** Within one family, a name and a date of birth identify a child, whatever the case and accents. */
export function isSameChild(first: ChildIdentity, second: ChildIdentity): boolean {
  return first.dob === second.dob && foldSearchText(getFullName(first)) === foldSearchText(getFullName(second));
}

/** `age` is the child's age on the session's first day. */
export function isOutsideAgeRange(age: number, session: { minAge: number | null; maxAge: number | null }): boolean {
  return age < (session.minAge ?? 0) || age > (session.maxAge ?? Infinity);
}
