import {fileTypeFromBuffer} from 'file-type';

/** Office 97–2003 files share one container format and differ in the name of their main stream. */
const MIME_TYPES_BY_STREAM_NAME = [
  ['PowerPoint Document', 'application/vnd.ms-powerpoint'],
  ['WordDocument', 'application/msword'],
  ['Workbook', 'application/vnd.ms-excel'],
] as const;

/** Reads the content only. Returns null for an unknown type. */
export async function detectMimeType(bytes: Buffer): Promise<string | null> {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType?.mime === 'application/x-cfb') {
    return (
      MIME_TYPES_BY_STREAM_NAME.find(([streamName]) =>
        bytes.includes(streamName, 0, 'utf16le'),
      )?.[1] ?? null
    );
  }
  return fileType?.mime ?? null;
}
