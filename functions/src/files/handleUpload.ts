import {assertUploadSize, uploadParametersSchema} from '@foyer/domain/files';
import {RefusalError} from '@foyer/domain/refusals';
import type {Response} from 'express';
import type {Request} from 'firebase-functions/https';
import {assertAccess} from '../operations/assertAccess';
import {createCaller, type Caller} from '../operations/context';
import {convertToHttpsError} from '../operations/convertToHttpsError';
import {parseInput} from '../operations/parseInput';
import type {Services} from '../services';
import {replaceBanner} from './banners';
import {addEventFile} from './eventFiles';

async function authenticateRequest(
  {auth}: Services,
  request: Request,
): Promise<Caller> {
  const idToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  try {
    return createCaller(await auth.verifyIdToken(idToken));
  } catch {
    throw new RefusalError('unauthenticated');
  }
}

async function storeUpload(
  services: Services,
  request: Request,
): Promise<void> {
  const caller = await authenticateRequest(services, request);
  const parameters = parseInput(uploadParametersSchema, request.query);
  await assertAccess({...services, caller}, 'host', parameters);
  // `rawBody` is undefined for a request without a body.
  assertUploadSize(parameters.purpose, request.rawBody?.length ?? 0);
  if (parameters.purpose === 'banner') {
    await replaceBanner(services, parameters.eventId, request.rawBody);
  } else {
    await addEventFile(services, parameters, request.rawBody);
  }
}

/** Errors have the JSON shape of a callable function's errors. */
export async function handleUpload(
  services: Services,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  try {
    await storeUpload(services, request);
    response.json({result: null});
  } catch (error) {
    const httpsError = convertToHttpsError(error);
    response
      .status(httpsError.httpErrorCode.status)
      .json({error: httpsError.toJSON()});
  }
}
