import type {Page} from 'playwright-core';
import QRCode from 'qrcode';

const QR_DISPLAY_MS = 600;

// Chromium's fake camera plays one fixed file, so scenes film a canvas instead.
const CAMERA_SCRIPT = `
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = 480;
    const context = canvas.getContext('2d');
    const backdrop = context.createRadialGradient(240, 170, 0, 240, 170, 300);
    backdrop.addColorStop(0, '#5c534e');
    backdrop.addColorStop(1, '#1c1b1a');
    setInterval(() => {
      context.fillStyle = backdrop;
      context.fillRect(0, 0, 480, 480);
      if (window.cameraImage) context.drawImage(cameraImage, 90, 90, 300, 300);
    }, 100);
    return canvas.captureStream();
  };
`;

export async function installSceneCamera(page: Page) {
  await page.addInitScript(CAMERA_SCRIPT);
}

/** Holds a QR code of `text` in front of the running camera, then removes it. */
export async function showQrCode(page: Page, text: string) {
  const imageUrl = await QRCode.toDataURL(text, {width: 300});
  await page.waitForFunction('document.querySelector("video")?.videoWidth');
  await page.evaluate(
    `window.cameraImage = Object.assign(new Image(), {src: "${imageUrl}"})`,
  );
  await page.waitForTimeout(QR_DISPLAY_MS);
  await page.evaluate('window.cameraImage = null');
}
