import ImageResizer from '@bam.tech/react-native-image-resizer';
import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {BANNER_JPEG_QUALITY, BANNER_WIDTH} from '../banner';
import type {PickedFile, Pickers} from '../files';

const MAX_BANNER_HEIGHT = 4 * BANNER_WIDTH;

// Android's providers also label a CSV file as plain text or as Excel.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();
const EVENT_FILE_TYPES = [
  types.pdf,
  types.images,
  types.doc,
  types.docx,
  types.xls,
  types.xlsx,
  types.ppt,
  types.pptx,
];

/** Maps the rejection of a cancelled document dialog to `null`. */
export function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function pickDocument(type: string[]): Promise<PickedFile | null> {
  const document = (await pick({type}).catch(ignoreCancellation))?.[0];
  if (!document) {
    return null;
  }
  // Access to a content URI expires, and its size can be unknown. Each copy has
  // its own directory, so a fixed name is safe and needs no percent-encoding.
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${document.uri} failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: document.name ?? 'Document',
    mimeType: document.type ?? 'application/octet-stream',
    sizeBytes: (await stat(copy.localUri)).size,
  };
}

async function pickBanner(): Promise<PickedFile | null> {
  const response = await launchImageLibrary({mediaType: 'photo'});
  if (response.didCancel) {
    return null;
  }
  const sourceUri = response.assets?.[0]?.uri;
  if (!sourceUri) {
    const {errorCode, errorMessage} = response;
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  const rotationDegrees = 0;
  const outputPath = null;
  // The banner is public, and a photo's metadata holds its location.
  const keepsMetadata = false;
  const {uri, size} = await ImageResizer.createResizedImage(
    sourceUri,
    BANNER_WIDTH,
    MAX_BANNER_HEIGHT,
    'JPEG',
    BANNER_JPEG_QUALITY,
    rotationDegrees,
    outputPath,
    keepsMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {uri, name: 'banner.jpg', mimeType: 'image/jpeg', sizeBytes: size};
}

export const pickers: Pickers = {
  pickCsvFile: () => pickDocument(CSV_TYPES),
  pickEventFile: () => pickDocument(EVENT_FILE_TYPES),
  pickBanner,
};
