/** The backend answered with an HTTP error status. Any other failure is a plain `Error`. */
export class BackendError extends Error {
  constructor(
    readonly httpStatus: number,
    readonly retryAfterSec: number | null = null,
  ) {
    super(`Backend responded with HTTP status ${httpStatus}`);
    this.name = 'BackendError';
  }
}
