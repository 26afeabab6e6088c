import type {
  FileContent,
  Files,
  OutgoingFile,
  PickedFile,
  Pickers,
  Sharing,
} from '../../../src/device';
import {BANNER_JPEG_QUALITY, BANNER_WIDTH} from '../../../src/device/banner';

function openFileInput(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function createPickedFile(blob: Blob, name: string): PickedFile {
  const uri = URL.createObjectURL(blob);
  return {uri, name, mimeType: blob.type, sizeBytes: blob.size};
}

async function pickFile(accept: string) {
  const file = await openFileInput(accept);
  return file && createPickedFile(file, file.name);
}

async function resizeBanner(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const width = Math.min(image.width, BANNER_WIDTH);
  const height = Math.round((image.height * width) / image.width);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: BANNER_JPEG_QUALITY / 100,
  });
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (response.status !== 200) {
    throw new Error(`Download failed with HTTP status ${response.status}`);
  }
  return response.blob();
}

async function readContent(content: FileContent): Promise<BlobPart> {
  if ('text' in content) {
    return content.text;
  }
  if ('bytes' in content) {
    return new Uint8Array(content.bytes);
  }
  return fetchBlob(
    'url' in content ? content.url : `data:;base64,${content.base64}`,
  );
}

async function downloadFile({name, mimeType, content}: OutgoingFile) {
  const blob = new Blob([await readContent(content)], {type: mimeType});
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
}

export const pickers: Pickers = {
  pickCsvFile: () => pickFile('.csv,text/csv'),
  pickEventFile: () =>
    pickFile('image/*,.pdf,.doc,.docx,.xls,.xlsx,.ppt,.pptx'),
  async pickBanner() {
    const file = await openFileInput('image/jpeg,image/png');
    return file && createPickedFile(await resizeBanner(file), 'banner.jpg');
  },
};

export const files: Files = {
  // The browser holds picked files in memory and writes no copies.
  deleteCachedFiles: () => Promise.resolve(),
  async readBytes(file) {
    return new Uint8Array(await (await fetchBlob(file.uri)).arrayBuffer());
  },
  async uploadFile({file, url, headers, onProgress}) {
    const body = await fetchBlob(file.uri);
    // `fetch` reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = ({loaded, total}) =>
        onProgress?.(loaded / total);
      request.onload = () =>
        resolve({status: request.status, body: request.responseText});
      request.onerror = () => reject(new Error(`Upload to ${url} failed`));
      request.send(body);
    });
  },
};

/** A desktop browser has no share sheet: text is copied, and files download. */
export const sharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  shareFile: downloadFile,
  async saveFile(file) {
    await downloadFile(file);
    return true;
  },
};
