import type { Camper, Group } from '@bunkbell/core/allocation/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import { t } from 'i18next';

const MAX_LISTED_NAMES = 30;

export function describeCamper({ gender, age }: Camper): string {
  return gender ? t('allocation:genderAndAge', { gender: t(`gender.${gender}`), age }) : t('allocation:age', { age });
}

export function describeLeader({ leaderName }: Group): string {
  return leaderName ? t('allocation:group.ledBy', { name: leaderName }) : t('allocation:group.noLeader');
}

export function joinCamperNames(campers: Camper[]): string {
  const names = campers.slice(0, MAX_LISTED_NAMES).map(getFullName).join(', ');
  const omittedCount = campers.length - MAX_LISTED_NAMES;
  return omittedCount > 0 ? t('allocation:namesAndMore', { names, count: omittedCount }) : names;
}
