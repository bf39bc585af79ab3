import type { Camper, Group } from '@bunkbell/core/allocation/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import { uniq } from 'es-toolkit/array';
import { t } from 'i18next';

const MAX_LISTED_NAMES = 30;

export function describeCamper({ gender, age }: Camper): string {
  return gender ? t('allocation:genderAndAge', { gender: t(`gender.${gender}`), age }) : t('allocation:age', { age });
}

/** "Girls, 10–12". */
export function describeMembers(members: Camper[]): string {
  if (members.length === 0) return t('allocation:members.none');
  const memberAges = members.map((member) => member.age);
  const ages = uniq([Math.min(...memberAges), Math.max(...memberAges)]).join('–');
  const [firstGender = 'other', ...otherGenders] = uniq(members.flatMap((member) => member.gender ?? []));
  return t(`allocation:members.${otherGenders.length > 0 ? 'mixed' : firstGender}`, { ages });
}

export function describeLeader({ leaderName }: Group): string {
  return leaderName ? t('allocation:group.ledBy', { name: leaderName }) : t('allocation:group.noLeader');
}

export function joinCamperNames(campers: Camper[]): string {
  const names = campers.slice(0, MAX_LISTED_NAMES).map(getFullName).join(', ');
  const omittedCount = campers.length - MAX_LISTED_NAMES;
  return omittedCount > 0 ? t('allocation:namesAndMore', { names, count: omittedCount }) : names;
}
