import type { Role } from '@bunkbell/core/accounts/roles';
import type { Person } from '@bunkbell/core/accounts/schemas';
import { t } from 'i18next';

export function describeRoles(roles: Role[]): string {
  return roles.map((role) => t(`role.${role}`)).join(', ');
}

export function describeChildren(person: Person): string {
  return person.children.map((child) => child.name).join(', ');
}
