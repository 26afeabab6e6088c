import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {listenOnLoopback} from '../loopback';

export type ReceivedEmail = {
  /** The envelope recipient. */
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: ParsedMail['attachments'];
  /** Every header and part. */
  parsed: ParsedMail;
};

const TRANSIENT_FAILURE_CODE = 451;
const PERMANENT_FAILURE_CODE = 550;

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), {responseCode});
}

/** An SMTP server that keeps each message in memory and relays none. */
export async function startSmtpInbox(port = 0) {
  const emails: ReceivedEmail[] = [];
  const rejectedAddresses = new Set<string>();
  let isAvailable = true;
  let deferredCount = 0;

  const smtpServer = new SMTPServer({
    closeTimeout: 1,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, _session, callback) {
      if (!isAvailable) {
        deferredCount += 1;
        callback(createSmtpError(TRANSIENT_FAILURE_CODE, 'Try again later'));
      } else if (rejectedAddresses.has(address)) {
        callback(createSmtpError(PERMANENT_FAILURE_CODE, 'No such mailbox'));
      } else {
        callback();
      }
    },
    onData(stream, {envelope}, callback) {
      simpleParser(stream, {keepCidLinks: true}).then(parsed => {
        for (const {address} of envelope.rcptTo) {
          emails.push({
            to: address,
            subject: parsed.subject ?? '',
            text: parsed.text ?? '',
            html: parsed.html || '',
            attachments: parsed.attachments,
            parsed,
          });
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message is reported here; it must not end the process.
  smtpServer.on('error', error => console.warn(`SMTP inbox: ${error.message}`));

  return {
    url: `smtp://${await listenOnLoopback(smtpServer.server, port)}`,
    emails,
    /** Each of these recipients gets a permanent failure. */
    rejectedAddresses,
    /** While false, every recipient gets a transient failure. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    getDeferredCount: () => deferredCount,
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
