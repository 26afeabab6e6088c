import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

export interface FileStore {
  put(key: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Succeeds if `key` does not exist. */
  delete(key: string): Promise<void>;
  signedUrl(key: string, ttlSeconds: number): Promise<string>;
}

export interface PushSender {
  /** `data.notificationId` names the notification document. */
  send(
    userId: string,
    title: string,
    body: string,
    data: Record<string, string>,
  ): Promise<'sent' | 'failed'>;
}

export type Email = {
  to: {name: string; address: string};
  /** The display name of the sender; the address is a setting. */
  senderName?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: {
    filename: string;
    content: Buffer | string;
    contentType: string;
    cid?: string;
  }[];
};

export interface EmailSender {
  /** Resolves `rejected` on a permanent failure and throws on a transient one. */
  send(email: Email): Promise<'sent' | 'rejected'>;
}

export type Config = {
  /** No trailing slash. */
  publicBaseUrl: string;
  /** `<team ID>.<bundle ID>`, for universal links. */
  appleAppId: string;
  /** SHA-256 fingerprints of the Android signing certificates, for app links. */
  androidCertificateFingerprints: string[];
};

/** Everything outside the process that a handler uses. Entry points supply it. */
export type Services = {
  firestore: Firestore;
  auth: Auth;
  fileStore: FileStore;
  pushSender: PushSender;
  emailSender: EmailSender;
  config: Config;
  getCurrentTime: () => number;
};
