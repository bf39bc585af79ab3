import type { Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';

/** Serialises medical writes per child. It locks the child's row, because the profile's row may not exist. */
export async function lockChildren({ db }: Context, childIds: string[]): Promise<void> {
  await db
    .selectFrom('children')
    .select('id')
    .where('id', '=', matchAny(childIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
