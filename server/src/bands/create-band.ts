import { findLinkRefusal } from '@bunkbell/core/bands/band-rules';
import type { bandsRoutes } from '@bunkbell/core/bands/routes';
import { bandSchema, type Band } from '@bunkbell/core/bands/schemas';
import type { HandlerInput } from '../platform/area';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { createRefusalError, lockBands, saveBandChanges } from './save-bands';

export function createBand(
  outerContext: ActorContext,
  { id, childId, locked }: HandlerInput<typeof bandsRoutes.createBand>,
): Promise<Band> {
  return runInTransaction(outerContext, async (context) => {
    const storedBands = await lockBands(context, [childId], [id]);
    const storedBand = storedBands.find((band) => band.id === id);
    const refusal = storedBand?.locked && !locked ? 'locked' : findLinkRefusal(childId, storedBand);
    if (refusal) throw createRefusalError(refusal);

    const bands = await saveBandChanges(context, storedBands, [
      {
        bandId: id,
        childId,
        action: locked ? 'locked' : 'written',
        at: getNow(context),
        byUserId: context.actor.userId,
      },
    ]);
    return bandSchema.parse(bands.find((band) => band.id === id));
  });
}
