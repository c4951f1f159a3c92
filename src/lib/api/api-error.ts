import type { components } from './schema.gen';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The server's codes, and the codes of failures in which no reply arrived. */
export type ApiErrorCode = Schema<'ErrorCode'> | 'offline' | 'timeout' | 'network';

const TRANSIENT_CODES: readonly ApiErrorCode[] = [
  'offline',
  'timeout',
  'network',
  'unavailable',
  'internal',
  'rate_limited',
];

/** The failure of an HTTP request or a socket command. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}

/** Returns the `code` of an ApiError, a restored copy of one or an error body, else `internal`. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return hasErrorCode(error) ? error.code : 'internal';
}

export function hasErrorCode(value: unknown): value is Schema<'Error'> {
  return (
    typeof value === 'object' && value !== null && 'code' in value && typeof value.code === 'string'
  );
}
