import { foldSearchText } from '@bunkbell/core/common/search';
import type { DemoCamp } from './demo-camp';
import { DEMO_ORGANISATION_ID, type DemoPerson } from './logins';

/** Gives `person` an account in the demo camp, and returns their signed-in caller. */
export async function addDemoUser(camp: DemoCamp, person: DemoPerson) {
  const user = await camp.db
    .insertInto('users')
    .values({ ...person, orgId: DEMO_ORGANISATION_ID, searchName: foldSearchText(person.name) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return camp.signInUser(user.id);
}
