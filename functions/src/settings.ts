import {defineSecret, defineString} from 'firebase-functions/params';

const publicBaseUrl = defineString('PUBLIC_BASE_URL');
const appleAppId = defineString('APPLE_APP_ID');
const androidFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS');
const senderAddress = defineString('EMAIL_SENDER_ADDRESS');
const s3Region = defineString('S3_REGION');
const s3BucketUrl = defineString('S3_BUCKET_URL');
const s3AccessKeyId = defineSecret('S3_ACCESS_KEY_ID');
const s3SecretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
const smtpUrl = defineSecret('SMTP_URL');

export const secrets = [s3AccessKeyId, s3SecretAccessKey, smtpUrl];

function readRequired(parameter: {name: string; value(): string}): string {
  const value = parameter.value().trim();
  if (value === '') {
    throw new Error(`Required setting ${parameter.name} is missing or empty`);
  }
  return value;
}

/** Call it at run time only: parameters have no values while Firebase deploys. */
export function readSettings() {
  return {
    config: {
      publicBaseUrl: readRequired(publicBaseUrl).replace(/\/+$/, ''),
      appleAppId: readRequired(appleAppId),
      androidCertificateFingerprints:
        readRequired(androidFingerprints).split(/\s*,\s*/),
    },
    smtp: {
      url: readRequired(smtpUrl),
      senderAddress: readRequired(senderAddress),
    },
    fileStore: {
      region: readRequired(s3Region),
      bucketUrl: readRequired(s3BucketUrl),
      accessKeyId: readRequired(s3AccessKeyId),
      secretAccessKey: readRequired(s3SecretAccessKey),
    },
  };
}
