import {decodeQrImage, readEmails, type TestBackend} from '../../support';

/** The link to the guest's page, and any QR code's content, from the last email to `address`. */
export async function readLastEmail(backend: TestBackend, address: string) {
  const {text, attachments} = (await readEmails(backend, address)).at(-1);
  const qrImage = attachments.find(
    ({contentType}) => contentType === 'image/png',
  );
  return {
    guestPageUrl: /http\S+\/g\/\w+/.exec(text)[0],
    ticketPayload: qrImage ? decodeQrImage(qrImage.content) : null,
  };
}
