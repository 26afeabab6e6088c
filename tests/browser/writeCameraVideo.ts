import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const FRAME_SIZE = 480;
const IMAGE_SIZE = 280;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of `image` on white, which Chromium's fake camera plays in a loop. */
export async function writeCameraVideo(videoPath: string, image: Buffer) {
  const margin = (FRAME_SIZE - IMAGE_SIZE) / 2;
  const luma = await sharp(image)
    .resize(IMAGE_SIZE, IMAGE_SIZE)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'white',
    })
    .extractChannel('green')
    .raw()
    .toBuffer();
  await writeFile(videoPath, [
    `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
}
