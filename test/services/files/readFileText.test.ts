import { readFileText } from '../../../src/services/files/readFileText';
import { createPickedFile } from '../../support/FakeFileService';

test('decodes UTF-8 and drops the byte order mark', async () => {
  const file = createPickedFile('log.csv', '\uFEFFcafé');
  expect(await readFileText(file)).toEqual({ text: 'café' });
});

test('refuses a file over 50 MB without reading it', async () => {
  const file = { name: 'video.mp4', sizeBytes: 52_428_801, readBytes: jest.fn() };
  expect(await readFileText(file)).toEqual({ refusal: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('reads a file of exactly 50 MB', async () => {
  const file = { ...createPickedFile('log.csv', 'date'), sizeBytes: 52_428_800 };
  expect(await readFileText(file)).toEqual({ text: 'date' });
});

test.each([
  ['Latin-1', Buffer.from('café;1', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFdate', 'utf16le')],
])('refuses a %s file', async (_encoding, bytes) => {
  expect(await readFileText(createPickedFile('log.csv', bytes))).toEqual({ refusal: 'notUtf8' });
});
