import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {createSmtpEmailSender} from './smtpEmailSender';

const EMAIL = {
  to: {name: 'Ana', address: 'ana@example.test'},
  subject: 'Subject',
  text: 'Text',
  html: '<p>Text</p>',
};

const createReply = responseCode =>
  Object.assign(new Error('Refused'), {responseCode});

async function sendThroughServer(serverOptions) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: (_auth, _session, callback) => callback(null, {user: 'foyer'}),
    ...serverOptions,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const sender = createSmtpEmailSender({
    url: `smtp://foyer:secret@127.0.0.1:${server.server.address().port}`,
    senderAddress: 'events@example.test',
  });
  try {
    return await sender.send(EMAIL);
  } finally {
    sender.close();
    await new Promise(resolve => server.close(resolve));
  }
}

it('logs in with the credentials of the URL and sends', async () => {
  expect(await sendThroughServer({})).toBe('sent');
});

it('resolves rejected for an unknown mailbox', async () => {
  expect(
    await sendThroughServer({
      onRcptTo: (_address, _session, callback) => callback(createReply(550)),
    }),
  ).toBe('rejected');
});

it('throws for a deferred recipient', async () => {
  await expect(
    sendThroughServer({
      onRcptTo: (_address, _session, callback) => callback(createReply(451)),
    }),
  ).rejects.toMatchObject({responseCode: 451});
});

it('throws for a refused login, so that the email waits for corrected settings', async () => {
  await expect(
    sendThroughServer({
      onAuth: (_auth, _session, callback) => callback(createReply(535)),
    }),
  ).rejects.toMatchObject({code: 'EAUTH'});
});
