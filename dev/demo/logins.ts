import type { Role } from '@bunkbell/core/accounts/roles';

export const DEMO_ORGANISATION_ID = 'de300000-0000-4000-8000-000000000001';
export const DEMO_PASSWORD = 'larch-lake-demo';

export interface DemoPerson {
  name: string;
  email: string;
  phone: string;
  roles: Role[];
}

// The phone numbers are from a range that Ofcom reserves for fiction.
export const DEMO_LOGINS = {
  parent: { name: 'Amara Okafor', email: 'amara@example.org', phone: '07700 900101', roles: ['parent'] },
  newParent: { name: 'Tom Whitlock', email: 'tom@example.org', phone: '07700 900102', roles: ['parent'] },
  staff: { name: 'Sam Reid', email: 'sam@larchlake.example', phone: '07700 900103', roles: ['staff'] },
  staffParent: {
    name: 'Lena Fischer',
    email: 'lena@larchlake.example',
    phone: '07700 900104',
    roles: ['staff', 'parent'],
  },
  coordinator: { name: 'Priya Nair', email: 'priya@larchlake.example', phone: '07700 900105', roles: ['coordinator'] },
  medic: { name: 'Grace Adeyemi', email: 'grace@larchlake.example', phone: '07700 900106', roles: ['medic'] },
  admin: { name: 'Owen Hale', email: 'owen@larchlake.example', phone: '07700 900107', roles: ['coordinator', 'admin'] },
} satisfies Record<string, DemoPerson>;

export type DemoLogin = keyof typeof DEMO_LOGINS;
