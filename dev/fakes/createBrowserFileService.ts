/** In a browser, picking is a file input, sharing is a download and a PDF is the print dialog. */
import type { FileService, PickedFile } from '../../src/services/files/FileService';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0) ?? null;
      resolve(
        file && {
          name: file.name,
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    });
    input.click();
  });
}

export function createBrowserFileService(): FileService {
  const objectUrls: string[] = [];

  function createObjectUrl(content: string, mimeType: string): string {
    const objectUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
    objectUrls.push(objectUrl);
    return objectUrl;
  }

  return {
    pickFile,

    shareTextFile({ name, content, mimeType }) {
      const href = createObjectUrl(content, mimeType);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return Promise.resolve();
    },

    sharePdf({ html }) {
      const printWindow = window.open(createObjectUrl(html, 'text/html'));
      printWindow?.addEventListener('load', () => printWindow.print());
      return Promise.resolve();
    },

    clearCache() {
      objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
      return Promise.resolve();
    },
  };
}
