/** A refusal that the HTTP API sends as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: { code: string; message: string; [detail: string]: unknown },
    options?: ErrorOptions
  ) {
    super(body.message, options);
  }
}

export function notFound(subject: string): ApiError {
  return new ApiError(404, {
    code: 'not_found',
    message: `${subject} was not found.`,
  });
}

/** A fault that whoever runs the command can mend; the command line prints it without a stack. */
export class OperatorError extends Error {}

type CodedError = Error & { code?: string; constraint?: string };

/** The innermost error. Drizzle wraps the driver's in one whose message quotes the query's values. */
export function rootCause(error: unknown): CodedError {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

export function violates(error: unknown, constraint: string): boolean {
  return rootCause(error).constraint === constraint;
}
