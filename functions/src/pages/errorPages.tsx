/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {getErrorMessage, isRefusal, RefusalError} from '@foyer/domain/refusals';
import type {ErrorRequestHandler} from 'express';
import * as logger from 'firebase-functions/logger';
import type {Config} from '../services';
import {MessagePage} from './components/MessagePage';
import {sendPage} from './sendPage';

/** The error of a malformed URL or an oversized form has a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const {status} = error as {status?: number};
  return status !== undefined && status >= 400 && status < 500 ? status : null;
}

function describeError(error: unknown) {
  if (isRefusal(error, 'file_not_found')) {
    return {
      statusCode: 404,
      title: 'We can’t find this file',
      message: getErrorMessage(error),
    };
  }
  if (error instanceof RefusalError) {
    return {
      statusCode: 404,
      title: 'This link doesn’t work',
      message:
        'It may be incomplete or out of date. Look for a newer email, or ask the host for your link.',
    };
  }
  const statusCode = getClientErrorStatus(error);
  if (statusCode !== null) {
    return {
      statusCode,
      title: 'That didn’t work',
      message: 'Go back, check the link or what you entered, and try again.',
    };
  }
  // The URL is not logged, because it can hold an access token.
  logger.error('Unhandled error in a page handler', error);
  return {
    statusCode: 503,
    title: 'Something went wrong',
    message: 'Foyer can’t be reached right now. Reload this page in a moment.',
  };
}

export function createErrorHandler(config: Config): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const {statusCode, ...text} = describeError(error);
    sendPage(response, config, <MessagePage {...text} />, statusCode);
  };
}
