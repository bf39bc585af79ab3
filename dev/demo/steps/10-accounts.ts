import { addDemoUser } from '../add-user';
import { DEMO_TIMEZONE, type DemoCamp } from '../demo-camp';
import { DEMO_LOGINS, DEMO_ORGANISATION_ID } from '../logins';

export default async function seedAccounts(camp: DemoCamp): Promise<void> {
  await camp.db
    .insertInto('organisations')
    .values({ id: DEMO_ORGANISATION_ID, name: 'Larch Lake Camp', currency: 'GBP', timezone: DEMO_TIMEZONE })
    .execute();
  for (const person of Object.values(DEMO_LOGINS)) await addDemoUser(camp, person);
}
