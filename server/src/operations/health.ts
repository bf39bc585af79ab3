import type { Context } from '../platform/context';

export async function getHealth(context: Context) {
  await context.pool.query('select');
  return { status: 'ok' } as const;
}
