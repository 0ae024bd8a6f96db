import type { PickedFile } from './FileService';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;

/** Each has a user message under `backup.fileRefusals` in the translations. */
export type FileRefusal = 'tooLarge' | 'notUtf8';

/** Decodes `file` as UTF-8, without its byte order mark. An oversized file is never read. */
export async function readFileText(
  file: PickedFile,
): Promise<{ text: string } | { refusal: FileRefusal }> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    return { refusal: 'tooLarge' };
  }
  const bytes = await file.readBytes();
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { refusal: 'notUtf8' };
  }
}
