import type { ErrorDetails } from '@finish-tally/core/schemas/apiError';

/** `message` is for programmers; the app words `code` and `details` for its user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: string, message: string) {
    super(403, code, message);
  }
}

/** Also thrown for a row that exists but that the caller may not see. */
export class NotFoundError extends ApiError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} ${id} was not found`);
  }
}

/** The request is valid, but the stored state does not allow it. */
export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

/** The request matches its schema, but its values break a rule. */
export class ValidationError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}
