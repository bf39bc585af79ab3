import { submissionSchema } from '@bunkbell/core/registration/inputs';
import { authenticateToken } from '@bunkbell/server/platform/access/authenticate';
import { submitRegistration } from '@bunkbell/server/registration/submit-registration';
import { randomUUID } from 'node:crypto';

/**
 * Submits every `{ parent, form }` in one batch, and resolves to a registration or an error for each.
 * It calls the handler directly, because timing decides which HTTP requests share a batch.
 */
export async function submitInOneBatch(server, requests) {
  const actors = await Promise.all(requests.map(({ parent }) => authenticateToken(server.context, parent.token)));
  const submitForm = (actor, form) =>
    submitRegistration({ ...server.context, actor, scope: 'family' }, submissionSchema.parse(form)).catch(
      (error) => error,
    );
  // A form that will be refused occupies the queue, so that the others wait together.
  void submitForm(actors[0], { ...requests[0].form, childId: randomUUID() });
  return Promise.all(requests.map(({ form }, index) => submitForm(actors[index], form)));
}
