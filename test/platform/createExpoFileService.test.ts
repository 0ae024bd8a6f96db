import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createExpoFileService } from '../../src/services/files/createExpoFileService';

// expo-file-system runs on the in-memory native mock that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileService = createExpoFileService();

function writeCacheFile(directoryName: string, name: string, content: string): File {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileService.pickFile()).toBeNull();
});

test('a picked file has its original name, and the size and bytes of its cached copy', async () => {
  const { uri } = writeCacheFile('DocumentPicker', 'copy.json', '{}');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'backup.json', lastModified: 0 }],
  });
  const file = await fileService.pickFile();
  expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
  expect([...(await file!.readBytes())]).toEqual([123, 125]);
});

test('a text file is shared with its type, and replaces an earlier one of that name', async () => {
  await fileService.shareTextFile({
    name: 'log.csv',
    content: 'first export',
    mimeType: 'text/csv',
  });
  await fileService.shareTextFile({ name: 'log.csv', content: 'café', mimeType: 'text/csv' });
  const file = new File(Paths.cache, 'Exports', 'log.csv');
  expect(await file.text()).toBe('café');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a PDF is printed on A4 and shared under the given name', async () => {
  const { uri } = writeCacheFile('Print', 'generated.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await fileService.sharePdf({ name: 'report.pdf', html: '<p>Report</p>' });
  const file = new File(Paths.cache, 'Exports', 'report.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
  );
  expect(await file.text()).toBe('%PDF');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('clearing the cache deletes exported, picked and printed files, and nothing else', async () => {
  const files = ['Exports', 'DocumentPicker', 'Print', 'Fonts'].map((directoryName) =>
    writeCacheFile(directoryName, 'file', 'content'),
  );
  await fileService.clearCache();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});

test('clearing an empty cache succeeds', async () => {
  await fileService.clearCache();
  await fileService.clearCache();
  expect(new Directory(Paths.cache, 'Exports').exists).toBe(false);
});
