import {buffer} from 'node:stream/consumers';
import {renderCoverSvg} from '@foyer/domain/covers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import {uploadFile} from '../uploadFile';
import type {SeedContext} from './context';

async function uploadAsHost(
  {settings, host}: SeedContext,
  file: Parameters<typeof uploadFile>[2],
) {
  const response = await uploadFile(settings, host.idToken, file);
  if (!response.ok) {
    throw new Error(`uploadFile failed: ${await response.text()}`);
  }
}

export async function uploadDocument(
  context: SeedContext,
  eventId: string,
  title: string,
  lines: string[],
): Promise<void> {
  const document = new PDFDocument({size: 'A5'});
  document.fontSize(22).text(title).moveDown().fontSize(12);
  document.text(lines.join('\n'), {lineGap: 8}).end();
  await uploadAsHost(context, {
    eventId,
    name: `${title}.pdf`,
    bytes: await buffer(document),
  });
}

export async function uploadBanner(
  context: SeedContext,
  eventId: string,
): Promise<void> {
  const bytes = await sharp(Buffer.from(renderCoverSvg('seminar')), {
    density: 300,
  })
    .resize(1600, 900)
    .jpeg()
    .toBuffer();
  await uploadAsHost(context, {eventId, bytes});
}
