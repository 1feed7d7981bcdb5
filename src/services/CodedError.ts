export type ErrorCode =
  | 'permission-denied'
  | 'session-not-found'
  | 'window-refused'
  | 'activity-not-found'
  | 'provider-timeout'
  | 'provider-not-found'
  | 'provider-rate-limited'
  | 'provider-unreachable'
  | 'provider-invalid-response'
  | 'purchase-cancelled'
  | 'billing-unavailable'
  | 'billing-failed'
  | 'translation-failed'
  | 'secure-storage-failed'
  | 'storage-version-unsupported'
  | 'file-too-large'
  | 'file-unreadable';

/** An expected failure. A native module's rejection carries the same `code` property. */
export class CodedError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
