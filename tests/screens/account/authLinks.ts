import {requestJson} from '../../../dev/fetchOrThrow';
import {waitUntil, type TestBackend} from '../../support';

/** Waits for the link that the Auth emulator would have emailed to `email`. */
export function waitForAuthLink(
  {settings}: TestBackend,
  email: string,
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET',
) {
  const url = `http://${settings.authEmulatorHost}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/oobCodes`;
  return waitUntil(async () => {
    const {oobCodes} = await requestJson('GET', url);
    return oobCodes.find(
      code => code.email === email && code.requestType === requestType,
    )?.oobLink;
  });
}
