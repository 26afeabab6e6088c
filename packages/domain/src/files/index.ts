import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_BANNER_BYTES,
  MAX_FILE_BYTES,
  MAX_FILE_NAME_LENGTH,
  MEGABYTE,
  type EventFile,
} from '../model';
import {RefusalError} from '../refusals';

export type FileKind =
  'pdf' | 'image' | 'document' | 'spreadsheet' | 'presentation';
type FileType = {kind: FileKind; label: string; extension: string};

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';

/** The supported types of event file, by MIME type. */
export const FILE_TYPES: Record<string, FileType> = {
  'application/pdf': {kind: 'pdf', label: 'PDF', extension: 'pdf'},
  'image/jpeg': {kind: 'image', label: 'Image', extension: 'jpg'},
  'image/png': {kind: 'image', label: 'Image', extension: 'png'},
  'image/gif': {kind: 'image', label: 'Image', extension: 'gif'},
  'image/webp': {kind: 'image', label: 'Image', extension: 'webp'},
  'image/heic': {kind: 'image', label: 'Image', extension: 'heic'},
  [`${OFFICE_PREFIX}.wordprocessingml.document`]: {
    kind: 'document',
    label: 'Word',
    extension: 'docx',
  },
  [`${OFFICE_PREFIX}.spreadsheetml.sheet`]: {
    kind: 'spreadsheet',
    label: 'Excel',
    extension: 'xlsx',
  },
  [`${OFFICE_PREFIX}.presentationml.presentation`]: {
    kind: 'presentation',
    label: 'PowerPoint',
    extension: 'pptx',
  },
  'application/msword': {kind: 'document', label: 'Word', extension: 'doc'},
  'application/vnd.ms-excel': {
    kind: 'spreadsheet',
    label: 'Excel',
    extension: 'xls',
  },
  'application/vnd.ms-powerpoint': {
    kind: 'presentation',
    label: 'PowerPoint',
    extension: 'ppt',
  },
};

export const fileNameSchema = createTextSchema(MAX_FILE_NAME_LENGTH).min(
  1,
  'Enter a name',
);

const uploadTarget = z.object({eventId: idSchema, requestId: idSchema});

/** The query string of `uploadFile`. */
export const uploadParametersSchema = z.discriminatedUnion('purpose', [
  uploadTarget.extend({purpose: z.literal('banner')}),
  uploadTarget.extend({purpose: z.literal('eventFile'), name: fileNameSchema}),
]);

export type UploadParameters = z.output<typeof uploadParametersSchema>;

export function assertUploadSize(
  purpose: UploadParameters['purpose'],
  sizeBytes: number,
): void {
  const maxBytes = purpose === 'banner' ? MAX_BANNER_BYTES : MAX_FILE_BYTES;
  if (sizeBytes === 0) {
    throw new RefusalError('file_empty');
  }
  if (sizeBytes > maxBytes) {
    throw new RefusalError('file_too_large', {
      maxMegabytes: maxBytes / MEGABYTE,
    });
  }
}

export function getFileType({mimeType}: Pick<EventFile, 'mimeType'>): FileType {
  const fileType = FILE_TYPES[mimeType];
  if (!fileType) {
    throw new Error(`Unsupported file type: mimeType=${mimeType}`);
  }
  return fileType;
}

/** "820 KB", "1.2 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024));
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** "PDF · 1.2 MB". */
export function formatFileSummary(file: EventFile): string {
  return `${getFileType(file).label} · ${formatFileSize(file.sizeBytes)}`;
}

/** The display name of a picked file: no extension, and within the length limit. */
export function getDisplayName(pickedName: string): string {
  const baseName = pickedName.replace(/\.[A-Za-z0-9]{2,5}$/, '').trim();
  return (
    Array.from(baseName)
      .slice(0, MAX_FILE_NAME_LENGTH / 2)
      .join('') || 'File'
  );
}

/** Makes user text safe as a file name on Android, iOS and Windows. */
export function buildFileName(text: string, extension: string): string {
  const baseName = text
    .replace(/[\\/:*?"<>|%#\p{Cc}\p{Cf}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  // 60 code points are at most 240 bytes, below the file systems' limit of 255.
  return `${Array.from(baseName).slice(0, 60).join('').trim() || 'File'}.${extension}`;
}
