import type { ErrorCode } from '@child-travel-time/contract/error';

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
