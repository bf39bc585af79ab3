import { errorBodySchema } from '@bunkbell/core/common/route';
import { t } from 'i18next';

/** A failed call. Its `message` is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is undefined when no response arrived. */
  constructor(
    readonly status: number | undefined,
    responseBody?: unknown,
  ) {
    const body = errorBodySchema.safeParse(responseBody).data;
    super(body?.message ?? t('errors.unreachable'));
    this.code = body?.code ?? 'unreachable';
    this.fields = body?.fields ?? {};
  }

  /** True also when a proxy or a captive portal answered in place of the server. */
  get isUnreachable(): boolean {
    return this.code === 'unreachable';
  }
}

/** An error raised by the app itself whose `message` is fit to show. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof UserFacingError ? error.message : t('errors.unexpected');
}
