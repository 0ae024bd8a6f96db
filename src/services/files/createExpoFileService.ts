import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_POINTS, type FileService } from './FileService';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** expo-document-picker and expo-print write to the last two. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const A4_PRINT_OPTIONS = {
  width: 595,
  height: 842,
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
  // Android otherwise scales the text by the system font size, which adds pages.
  textZoom: 100,
};

/** Android uses the MIME type. iOS accepts the UTI but uses the extension, so a name needs one. */
const UTI_BY_MIME_TYPE = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

function createExportFile(name: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** The file outlives the call, because the receiving app may read it after the sheet has closed. */
function shareFile(file: File, mimeType: keyof typeof UTI_BY_MIME_TYPE): Promise<void> {
  return shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
}

function deleteCacheDirectories(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}

export function createExpoFileService(): FileService {
  return {
    async pickFile() {
      // No type filter: some providers report a JSON or CSV file as application/octet-stream.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) {
        return null;
      }
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },

    async shareTextFile({ name, content, mimeType }) {
      const file = createExportFile(name);
      file.write(content);
      await shareFile(file, mimeType);
    },

    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
      const file = createExportFile(name);
      await new File(uri).move(file, { overwrite: true });
      await shareFile(file, 'application/pdf');
    },

    clearCache: () => Promise.resolve().then(deleteCacheDirectories),
  };
}
