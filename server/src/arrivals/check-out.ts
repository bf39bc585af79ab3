import { isNamedInRestriction } from '@bunkbell/core/arrivals/release-rules';
import type { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { otherCollectorSchema } from '@bunkbell/core/arrivals/schemas';
import { getZonedTime } from '@bunkbell/core/common/dates';
import type { Registration } from '@bunkbell/core/registration/schemas';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { BadInputError, ForbiddenError, RuleError } from '../platform/errors';
import { changeStatus } from '../registration/change-status';
import { getRegistration } from '../registration/read-registrations';
import { lockStay, type LockedStay } from './locks';
import { findLastCollection } from './read-collections';
import { listCollectors } from './read-stays';
import { getReleaseRestriction } from './release-restriction';

type CheckOutInput = HandlerInput<typeof arrivalsRoutes.checkOut>;

interface Release {
  collectorName: string;
  collectorId?: string;
  reason?: string;
}

async function authoriseRelease(context: ActorContext, stay: LockedStay, input: CheckOutInput): Promise<Release> {
  const collectors = await listCollectors(context, stay.childId);
  const restriction = await getReleaseRestriction(context, stay.childId);
  // A guardian on the staff is not shown the restriction, so cannot apply it.
  if (restriction && collectors.some(({ id }) => id === context.actor.userId)) {
    throw new RuleError('own_child', 'Ask a colleague to check out your own child.');
  }

  if (!input.collectorId) {
    if (!input.collectorName) throw new BadInputError('Choose who is collecting.', 'collectorId');
    if (!context.actor.roles.includes('coordinator')) {
      throw new ForbiddenError('Only a coordinator can release a child to someone the family hasn’t named.');
    }
    return otherCollectorSchema.parse(input);
  }

  const collector = collectors.find(({ id }) => id === input.collectorId);
  if (!collector) {
    throw new RuleError('collector_not_named', `That person isn’t on ${stay.firstName}’s list. Ask a coordinator.`);
  }
  if (isNamedInRestriction(collector.name, restriction)) {
    throw new RuleError(
      'collector_restricted',
      `Do not release ${stay.firstName} to ${collector.name}. Ask a coordinator.`,
    );
  }
  return { collectorId: collector.id, collectorName: collector.name };
}

/** A retry succeeds. A second collector for a child who has left is an alarm, so it must not look like success. */
async function assertSameCollector(context: ActorContext, stay: LockedStay, release: Release) {
  const collection = await findLastCollection(context, stay);
  if (!collection || collection.collectorName === release.collectorName) return;
  const time = getZonedTime(collection.at, context.actor.timezone);
  throw new RuleError(
    'already_collected',
    `${stay.firstName} was already collected by ${collection.collectorName} at ${time}.`,
  );
}

export function checkOut(outerContext: ActorContext, input: CheckOutInput): Promise<Registration> {
  const { id } = input;
  return runInTransaction(outerContext, async (context) => {
    const { actor } = context;
    const stay = await lockStay(context, id);
    const release = await authoriseRelease(context, stay, input);
    if (stay.status === 'checkedOut') {
      await assertSameCollector(context, stay, release);
      return getRegistration(context, { id });
    }

    const at = getNow(context);
    const note = `Collected by ${release.collectorName} at ${getZonedTime(at, actor.timezone)}. Released by ${actor.name}.`;
    await changeStatus(context, [id], 'checkOut', { note });
    await context.db
      .insertInto('collections')
      .values({ ...release, at, registrationId: id, childId: stay.childId, releasedBy: actor.userId })
      .execute();
    if (!release.collectorId) await recordAudit(context, { action: 'registration.releaseOverridden', subjectId: id });
    return getRegistration(context, { id });
  });
}
