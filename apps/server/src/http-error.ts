import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An expected failure whose message is safe to send to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly headers: Record<string, string>;

  constructor(statusCode: number, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.statusCode = statusCode;
    this.headers = headers;
  }
}

export function createAccountGoneError(): HttpError {
  return new HttpError(410, 'the account does not exist on this server');
}

/** Omits the message, because PostgreSQL and SMTP errors quote record text and addresses in it. */
export function redactError(error: unknown): Record<string, unknown> {
  const { name, code, message, stack = '' } = error as NodeJS.ErrnoException;
  return { errorName: name, errorCode: code, stackFrames: stack.replace(message, '').match(/(?<=^ +at ).+/gm) };
}

export function sendErrorResponse(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode = 500, message } = error;

  if (error instanceof HttpError) {
    reply.code(statusCode).headers(error.headers).send({ message });
  } else if (statusCode === 413) {
    reply.code(413).send({ message: `request body must be at most ${request.routeOptions.bodyLimit} bytes` });
  } else if (statusCode < 500) {
    reply.code(statusCode).send({ message });
  } else {
    request.log.error(redactError(error), 'request failed');
    reply.code(500).send({ message: 'internal server error' });
  }
}
