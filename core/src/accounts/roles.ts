export const ALL_ROLES = ['parent', 'staff', 'coordinator', 'medic', 'admin'] as const;
export type Role = (typeof ALL_ROLES)[number];

/** The roles that work with children. Coordinators and medics may do all that staff may; admins may not. */
export const STAFF_ROLES = ['staff', 'coordinator', 'medic'] as const;

/** The roles that run enrolment. */
export const OFFICE_ROLES = ['coordinator', 'admin'] as const;

/** Every role that acts for the organisation and not for a family. */
export const TEAM_ROLES = [...STAFF_ROLES, 'admin'] as const;

export function hasAnyRole(roles: readonly Role[], requiredRoles: readonly Role[]): boolean {
  return requiredRoles.some((role) => roles.includes(role));
}
