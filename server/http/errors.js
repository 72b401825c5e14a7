/**
 * An expected refusal. The client receives the translation of `errors.<code>`,
 * interpolated with `params`, and the properties of `details` beside it.
 */
export class HttpError extends Error {
  constructor(status, code, { params, field, details, cause } = {}) {
    super(`${status} ${code}`, { cause });
    this.status = status;
    this.code = code;
    this.params = params;
    this.field = field;
    this.details = details;
  }
}

/** A 400 whose message is also reported under `fields[field]`. */
export class FieldError extends HttpError {
  constructor(field, code, params) {
    super(400, code, { field, params });
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code = 'unauthorized') {
    super(401, code);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code = 'forbidden') {
    super(403, code);
  }
}

export class NotFoundError extends HttpError {
  constructor() {
    super(404, 'not_found');
  }
}

export class ConflictError extends HttpError {
  constructor(code, params) {
    super(409, code, { params });
  }
}
