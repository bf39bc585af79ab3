/** An error whose `message` is fit to show to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class BadInputError extends HttpError {
  /** With `fieldPath`, the app shows `message` beside that field. */
  constructor(message: string, fieldPath?: string) {
    super(400, 'invalid_input', message, fieldPath ? { [fieldPath]: message } : undefined);
  }
}

export class SignedOutError extends HttpError {
  constructor() {
    super(401, 'signed_out', 'Please sign in again.');
  }
}

/** Also the reply for an id that does not exist, so that ids cannot be probed. */
export class ForbiddenError extends HttpError {
  constructor(message = 'You don’t have access to this.') {
    super(403, 'forbidden', message);
  }
}

/** A domain rule refuses a well-formed request. */
export class RuleError extends HttpError {
  constructor(code: string, message: string, fields?: Record<string, string>) {
    super(409, code, message, fields);
  }
}

export class TooLargeError extends HttpError {
  constructor(message: string) {
    super(413, 'too_large', message);
  }
}
