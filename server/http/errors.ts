import type { FastifyError, FastifyRequest } from 'fastify';

import { HttpError } from './HttpError';

const MAX_FAULTS_SHOWN = 5;

function messageOf(error: FastifyError, request: FastifyRequest): string {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return `The request body is over the limit of ${request.routeOptions.bodyLimit} bytes.`;
  }
  if (!error.validation) return error.message;
  return error.validation
    .slice(0, MAX_FAULTS_SHOWN)
    .map(({ instancePath, message }) => {
      return `${error.validationContext}${instancePath.replace(/\/$/, '')}: ${message}`;
    })
    .join('; ');
}

/** What the caller is told. The cause of a failure of ours goes only to the log. */
export function explainError(
  error: FastifyError,
  request: FastifyRequest,
): { status: number; message: string } {
  const status = error.statusCode ?? 500;
  if (status < 500 || error instanceof HttpError) {
    return { status, message: messageOf(error, request) };
  }
  request.log.error({ err: error }, 'Request failed');
  return { status: 500, message: 'Something went wrong on our side. Try again in a moment.' };
}
