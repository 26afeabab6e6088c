import {RefusalError} from '@foyer/domain/refusals';
import express, {type Express, type RequestHandler} from 'express';
import type {Request} from 'firebase-functions/https';
import helmet from 'helmet';
import type {Services} from '../services';
import {createAssociationRoutes} from './associationRoutes';
import {createErrorHandler} from './errorPages';
import {createGuestRoutes} from './guest/guestRoutes';
import {createImageRoutes} from './imageRoutes';
import {createRegistrationRoutes} from './registration/registrationRoutes';
import {STYLESHEET_HASHES} from './styles';

/** Above the largest valid form: 10 answers for each of 10 people, in percent-encoded four-byte characters. */
const MAX_FORM_BYTES = 256 * 1024;

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: STYLESHEET_HASHES,
      imgSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  referrerPolicy: {policy: 'no-referrer'},
});

/** The Functions runtime has already parsed the body, so a parser's `limit` would not apply. */
const limitFormSize: RequestHandler = (request, _response, next) => {
  // `rawBody` is undefined for a request without a body.
  const sizeBytes = (request as Request).rawBody?.length ?? 0;
  if (sizeBytes > MAX_FORM_BYTES) {
    const error = new Error(`Form too large: sizeBytes=${sizeBytes}`);
    throw Object.assign(error, {status: 413});
  }
  next();
};

export function createPageHandler(services: Services): Express {
  // A slug or an access token authorizes each request; no page has a signed-in caller.
  const context = {...services, caller: null};
  return express()
    .use(securityHeaders)
    .use((_request, response, next) => {
      // A guest page holds a token, and a form holds a request ID that two visitors must not share.
      response.set({'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex'});
      next();
    })
    .use(limitFormSize)
    .use(createRegistrationRoutes(context))
    .use(createGuestRoutes(context))
    .use(createImageRoutes(services))
    .use(createAssociationRoutes(services.config))
    .use((_request, _response, next) =>
      next(new RefusalError('link_not_found')),
    )
    .use(createErrorHandler(services.config));
}
