import { SYNC_CHANNEL } from '@bunkbell/core/sync/events';
import { FACT_KIND_NAMES, FACT_KINDS, type FactSet } from '@bunkbell/core/sync/facts';
import type { ActorContext } from '../platform/context';
import { publishEvent } from '../platform/realtime/publish';

// A backlog travels better by pull: it is compressed, and it does not delay other events.
const MAX_FACTS_PER_EVENT = 50;

/** Makes every connected staff phone pull, after the current transaction commits. */
function requestPull(context: ActorContext): void {
  publishEvent(context, { orgId: context.actor.orgId, channel: SYNC_CHANNEL }, { type: 'sync.changed' });
}

/** Sends facts to the connected phones whose user may read them, after the current transaction commits. */
export function publishFacts(context: ActorContext, factSet: Partial<FactSet>): void {
  const kindNames = FACT_KIND_NAMES.filter((name) => factSet[name]?.length);
  if (kindNames.some((name) => (factSet[name]?.length ?? 0) > MAX_FACTS_PER_EVENT)) return requestPull(context);
  for (const name of kindNames) {
    const { access, schema } = FACT_KINDS[name];
    // As in a response, parsing drops every field that the contract does not name.
    const facts = factSet[name]?.map((fact) => schema.parse(fact));
    const recipients = { orgId: context.actor.orgId, channel: SYNC_CHANNEL, roles: access };
    publishEvent(context, recipients, { type: 'facts.stored', [name]: facts });
  }
}
