import { MAX_REQUEST_BYTES } from './limits.js';

export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The room code, a field or the JSON is invalid' },
  not_found: { status: 404, message: 'No route matches the method and path' },
  id_conflict: {
    status: 409,
    message: 'The room has a message with this id and another body or deviceId',
  },
  request_too_large: {
    status: 413,
    message: `The request body exceeds ${MAX_REQUEST_BYTES} bytes`,
  },
  rate_limited: { status: 429, message: 'The rate limit of this client address is exceeded' },
  internal_error: { status: 500, message: 'An unexpected error occurred' },
  database_unavailable: { status: 503, message: 'The database is unavailable' },
};

/** An error that is sent to the client. `code` is a key of API_ERRORS. */
export class ApiError extends Error {
  constructor(code, { message = API_ERRORS[code].message, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = API_ERRORS[code].status;
  }
}

/** Returns the loggable parts of `error`. Its message and pg's `detail` can contain request data. */
export function getSafeErrorFields({ name, code, message, stack }) {
  return { name, code, stack: stack?.replace(message, '') };
}
