import { z } from 'zod';

import { StorageError } from '@app/storage/StorageError';

import type { ErrorCode, FieldErrors } from './types';

/** `unreachable`: there was no response, or it did not come from the API. */
export type ApiErrorCode = ErrorCode | 'unreachable';

/** A failed request. It holds no request data, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly fieldErrors: FieldErrors;

  constructor(
    code: ApiErrorCode,
    status?: number,
    fieldErrors: FieldErrors = {},
  ) {
    super(`Request failed with code ${code} and status ${status ?? 'none'}`);
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

/** A `body` that is not the API's error object comes from a proxy or a captive portal. */
export function createApiError(
  status: number | undefined,
  body: unknown,
): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  return data
    ? new ApiError(data.code as ErrorCode, status, data.fieldErrors)
    : new ApiError('unreachable', status);
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

const DEFAULT_TEXT = 'Something went wrong. Please try again.';

const STORAGE_TEXT =
  "Couldn't save on this device. Free up some space and try again.";

const TEXT_BY_CODE: Partial<Record<ApiErrorCode, string>> = {
  unreachable: "Can't reach server. Check your connection and try again.",
  validation_failed: 'Check what you entered and try again.',
  invalid_credentials: 'Wrong email or password.',
  invalid_code: 'That code is wrong or has expired.',
  session_expired: 'Please sign in again.',
  email_taken: 'An account with this email already exists.',
  email_not_verified: 'Verify your email first.',
  already_member: 'This person is already a member.',
  forbidden: "You don't have permission to do that.",
  not_found: 'This is no longer available.',
  container_cycle: "A container can't be moved into itself.",
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  limit_exceeded: 'The limit has been reached. Remove something first.',
  payload_too_large: 'This file is too large.',
  unsupported_media_type: "This kind of file can't be used.",
  storage_full: 'The server is out of space. Please try again later.',
  unavailable: 'The server is busy. Please try again in a moment.',
};

/** Returns the sentence that a screen shows for any thrown value. */
export function getErrorText(error: unknown): string {
  if (error instanceof StorageError) {
    return STORAGE_TEXT;
  }
  if (error instanceof ApiError) {
    const [fieldError] = Object.values(error.fieldErrors);
    return fieldError ?? TEXT_BY_CODE[error.code] ?? DEFAULT_TEXT;
  }
  return DEFAULT_TEXT;
}
