import { i18n } from '../i18n';
import type { ErrorCode, Schemas } from './types';

/** The server answered with its error shape. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldNames: string[];

  constructor(status: number, body: Schemas['ErrorResponse']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldNames = Object.keys(body.fieldErrors ?? {});
  }
}

/** The server did not answer, so the outcome of the request is unknown. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the sentence that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors.network');
  const defaultValue = i18n.t('errors.internal_error');
  return error instanceof ApiError
    ? i18n.t(`errors.${error.code}`, { defaultValue })
    : defaultValue;
}
