import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';
import { TooManyRequests } from './rateLimit';
import { invalid, Refusal } from './refusal';

const UNREADABLE = 'The request could not be read.';

function describeInvalidInput({ validation = [], validationContext }: FastifyError) {
  const [issue] = validation;
  const message = issue?.message ?? UNREADABLE;
  // Our own messages are sentences that name their field. zod's do not.
  if (message.endsWith('.')) return message;
  const field = issue?.instancePath.slice(1, 100).replaceAll('/', '.') || validationContext;
  return `${field}: ${message.slice(0, 200)}.`;
}

/** What to tell the caller about any error, expected or not. */
function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(describeInvalidInput(error));

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limitKb = Math.floor(request.routeOptions.bodyLimit / 1024);
    return new Refusal(413, 'tooLarge', `That is too large to send. The limit is ${limitKb} KB.`);
  }
  if (statusCode === 415) {
    return new Refusal(415, 'unsupportedType', 'That content type or encoding is not accepted.');
  }
  if (statusCode < 500) {
    return invalid(`${UNREADABLE} Its address, its JSON or its gzip is broken.`);
  }

  request.log.error({ err: error, req: request }, 'Request failed');
  return isOutage(error)
    ? new Refusal(503, 'unavailable', 'The server cannot reach its database. Try again shortly.')
    : new Refusal(500, 'serverError', 'Something went wrong on the server. Try again.');
}

/** Sets the status and headers for an error, and returns the problem to put in the body. */
export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalFor(error, request);
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  if (refusal instanceof TooManyRequests) reply.header('retry-after', refusal.waitSeconds);
  reply.code(refusal.status);
  return { code: refusal.code, reason: refusal.message };
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  reply.send(refuse(error, request, reply));
}
