import { isAxiosError, isCancel } from 'axios';

import type { ErrorResponse } from '@/lib/api/generated/api.schemas';
import { i18n } from '@/lib/i18n/i18n';

type ErrorBody = Pick<ErrorResponse, 'code' | 'message'> & Partial<ErrorResponse>;

/** A failed request. `message` is translated and can be shown as is. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The HTTP status, or 0 if no response arrived. */
  readonly status: number;

  constructor({ code, message, fields = {} }: ErrorBody, status = 0) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
  }

  /** Whether repeating the same request can succeed. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }

  /** Whether the resource was deleted, or the user may no longer see it. */
  get isGone(): boolean {
    return this.status === 403 || this.status === 404 || this.status === 410;
  }
}

export function createClientError(
  code: 'offline' | 'timeout' | 'network' | 'cancelled' | 'unexpected',
): ApiError {
  return new ApiError({ code, message: i18n.t(`common.errors.${code}`) });
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return createClientError('cancelled');
  if (!isAxiosError<ErrorResponse | undefined>(error)) return createClientError('unexpected');
  if (error.response?.data?.code) return new ApiError(error.response.data, error.response.status);
  // A response without an error body comes from a proxy or captive portal, so its status is ignored.
  return createClientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}
