import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { codeOf } from '../db/outage';

export interface LogSink {
  write(line: string): void;
}

// A type and not an interface, because pino asks for an index signature.
type LoggedError = {
  type: string;
  code: string | undefined;
  message: string;
  stack: string;
  cause: LoggedError | undefined;
};

/**
 * Messages quote what they choked on: SQL parameters, a mail address, a piece of a body. So the
 * log gets the kind of error, its code, where it was thrown and the SQL without its parameters.
 */
function describeError(thrown: unknown): LoggedError {
  const error = thrown instanceof Error ? thrown : new Error();
  const stack = error.stack ?? '';
  return {
    type: error.constructor.name,
    code: codeOf(error),
    message: error instanceof DrizzleQueryError ? error.query : '',
    stack:
      stack
        .replace(error.message, '')
        .match(/^ +at .*$/gm)
        ?.join('\n') ?? '',
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** The route's pattern and not its address, which can hold a code or a reset token. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  url: request.routeOptions.url,
});

export const loggerOptions = (stream: LogSink): FastifyServerOptions['logger'] => ({
  stream,
  serializers: { err: describeError, req: describeRequest },
  hooks: {
    // Given an error and no message, pino would use the error's own.
    logMethod([details, message], method) {
      if (typeof details === 'string') method.call(this, details);
      else method.call(this, details, message ?? 'Failed');
    },
  },
});
