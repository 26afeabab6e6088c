import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {createFunctions} from './createFunctions';
import {createS3FileStore} from './fileStore/s3FileStore';
import {createInAppPushSender} from './notifications/inAppPushSender';
import {createSmtpEmailSender} from './notifications/smtpEmailSender';
import type {Services} from './services';
import {readSettings, secrets} from './settings';

function createProductionServices(): Services {
  const settings = readSettings();
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    fileStore: createS3FileStore(settings.fileStore),
    pushSender: createInAppPushSender(firestore),
    emailSender: createSmtpEmailSender(settings.smtp),
    config: settings.config,
    getCurrentTime: Date.now,
  };
}

setGlobalOptions({secrets});

export const {
  handleOperation,
  handleLongOperation,
  uploadFile,
  servePage,
  sendNotifications,
  resumeJob,
} = createFunctions(createProductionServices);
