import {createTransport, type NodemailerError} from 'nodemailer';
import type {EmailSender} from '../services';

const SMTP_TIMEOUT_MS = 15_000;

export type SmtpSettings = {
  /** `smtps://user:password@host:465`, or `smtp://host:587` for STARTTLS. */
  url: string;
  senderAddress: string;
};

/** A refused login is also a 5xx, but it is a fault of the settings, and the email is deliverable once they are fixed. */
function isPermanentFailure({code, responseCode}: NodemailerError): boolean {
  if (responseCode === undefined) {
    return code === 'EENVELOPE';
  }
  return responseCode >= 500 && code !== 'EAUTH';
}

export function createSmtpEmailSender({
  url,
  senderAddress,
}: SmtpSettings): EmailSender & {close(): void} {
  const transport = createTransport({
    url,
    pool: true,
    // The outbox retries; a requeue inside the pool could repeat a message that the server has accepted.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({senderName = 'Foyer', ...email}) {
      try {
        await transport.sendMail({
          ...email,
          from: {name: senderName, address: senderAddress},
          headers: {'Auto-Submitted': 'auto-generated'},
        });
        return 'sent';
      } catch (error) {
        if (isPermanentFailure(error as NodemailerError)) {
          return 'rejected';
        }
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
