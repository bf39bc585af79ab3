import { maxBy, uniq } from 'es-toolkit/array';
import type { AllocationKind, Camper } from './schemas';

const MAX_AGE_GAP_YEARS = 2;

export type AllocationWarning = 'genderMismatch' | 'ageGap';

type Traits = Pick<Camper, 'gender' | 'age'>;

function haveDifferentGenders(first: Traits, second: Traits): boolean {
  return first.gender !== null && second.gender !== null && first.gender !== second.gender;
}

/** The warnings for putting `camper` with `members`. Groups are mixed, so gender matters in a room only. */
export function listPlacementWarnings(
  kind: AllocationKind,
  camper: Traits,
  members: readonly Traits[],
): AllocationWarning[] {
  const warnings: AllocationWarning[] = [];
  if (kind === 'room' && members.some((member) => haveDifferentGenders(member, camper)))
    warnings.push('genderMismatch');
  if (members.some((member) => Math.abs(member.age - camper.age) > MAX_AGE_GAP_YEARS)) warnings.push('ageGap');
  return warnings;
}

function findLargestSubset<Member>(subsets: Member[][]): Set<Member> {
  return new Set(maxBy(subsets, (subset) => subset.length));
}

/** Each member's warnings. Only those who differ from the majority get one, which shows whom to move. */
export function getMemberWarnings<Member extends Traits>(kind: AllocationKind, members: readonly Member[]) {
  const genders = uniq(members.flatMap((member) => member.gender ?? []));
  const ages = uniq(members.map((member) => member.age)).sort((first, second) => first - second);
  const majorities = {
    genderMismatch: findLargestSubset(genders.map((gender) => members.filter((member) => member.gender === gender))),
    ageGap: findLargestSubset(
      ages.map((minAge) => members.filter(({ age }) => age >= minAge && age <= minAge + MAX_AGE_GAP_YEARS)),
    ),
  };
  return members.map((member) => ({
    member,
    warnings: listPlacementWarnings(kind, member, members).filter((warning) => !majorities[warning].has(member)),
  }));
}
