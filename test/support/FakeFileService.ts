import type {
  FileService,
  PickedFile,
  PrintableDocument,
  TextFile,
} from '../../src/services/files/FileService';

/** A string `content` is encoded as UTF-8. */
export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

/** Records what the app shares, and answers the picker with `pickedFile`. */
export class FakeFileService implements FileService {
  /** Null is a cancelled picker. */
  pickedFile: PickedFile | null = null;
  readonly sharedTextFiles: TextFile[] = [];
  readonly sharedPdfs: PrintableDocument[] = [];
  clearCacheCount = 0;

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.pickedFile);
  }

  shareTextFile(file: TextFile): Promise<void> {
    this.sharedTextFiles.push(file);
    return Promise.resolve();
  }

  sharePdf(document: PrintableDocument): Promise<void> {
    this.sharedPdfs.push(document);
    return Promise.resolve();
  }

  clearCache(): Promise<void> {
    this.clearCacheCount += 1;
    return Promise.resolve();
  }
}
