/**
 * A failed API call. It holds no request data, so it is safe to log and to report.
 *
 * `code` is the server's error code, or one of `offline`, `timeout`, `cancelled` and `invalid_response`.
 * `status`, `field` and `retryAfterSeconds` are set when the response has them.
 */
export class RequestError extends Error {
  constructor({ code, status, field, retryAfterSeconds }) {
    super(`request failed with code ${code}`);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
