export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Nothing is loaded into memory before this call. */
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  /** With its extension. */
  name: string;
  content: string;
  mimeType: 'application/json' | 'text/csv';
}

/** A document repeats it in its `@page` rule, because Android ignores the print option. */
export const PAGE_MARGIN_POINTS = 40;

export interface PrintableDocument {
  /** The name of the PDF, with its extension. */
  name: string;
  html: string;
}

/**
 * Moves files in and out of the app through system dialogs. A share resolves in the same way
 * whether the user sent the file or cancelled.
 */
export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Encodes `content` as UTF-8. */
  shareTextFile: (file: TextFile) => Promise<void>;
  sharePdf: (document: PrintableDocument) => Promise<void>;
  /** Deletes the copies that picking, printing and sharing leave on the device. */
  clearCache: () => Promise<void>;
}
