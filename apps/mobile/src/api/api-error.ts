import { type ApiErrorBody, errorSchema } from '@recycling/core/http/envelopes';
import type { AxiosError } from 'axios';
import { t } from 'i18next';

/** Every failed call rejects with one of these. */
export class ApiError extends Error {
  /** 0 when no reply came. */
  readonly status: number;
  readonly code: string;
  /** The server's whole reply, which may hold more than a code and a message. */
  readonly body: ApiErrorBody;

  constructor({ response }: AxiosError) {
    const body = errorSchema.safeParse(response?.data).data ?? {
      code: 'unreachable',
      message: t('failed.unreachable'),
    };
    super(body.message);
    this.status = response?.status ?? 0;
    this.code = body.code;
    this.body = body;
  }
}

export function hasStatus(
  error: unknown,
  ...statuses: number[]
): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Whether the same call could succeed later. */
export function isTransient(error: unknown): boolean {
  return (
    hasStatus(error, 0, 408, 429) ||
    (error instanceof ApiError && error.status >= 500)
  );
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : t('failed.unexpected');
}
