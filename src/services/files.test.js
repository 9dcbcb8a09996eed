import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { files } from './files';

jest.unmock('expo-file-system');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(directoryName, text = 'content') {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function getLastShare() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType };
}

test('shareJson replaces an earlier file of the same name', async () => {
  await files.shareJson({ fileName: 'schedule.json', text: '"earlier"' });

  await files.shareJson({ fileName: 'schedule.json', text: '"żółć"' });

  expect(getLastShare()).toEqual({
    name: 'schedule.json',
    text: '"żółć"',
    mimeType: 'application/json',
  });
});

test('sharePdf shares the printed file under the given name', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => ({ base64: btoa(html) }));

  await files.sharePdf({ fileName: 'logbook.pdf', html: '<p>' });

  expect(getLastShare()).toEqual({ name: 'logbook.pdf', text: '<p>', mimeType: 'application/pdf' });
});

test('shareText passes the text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await files.shareText('Handover');

  expect(share).toHaveBeenCalledWith({ message: 'Handover' });
});

test('pickFile reads the picked file', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: writeCacheFile('DocumentPicker', '{}').uri }],
  });

  const file = await files.pickFile();

  expect([file.size, ...(await file.readBytes())]).toEqual([2, 123, 125]);
});

test('deleteCopy deletes a copy and never the original', async () => {
  const originalFile = writeCacheFile('original');
  const copiedFile = writeCacheFile('DocumentPicker');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
    assets: [copyToCacheDirectory ? copiedFile : originalFile],
  }));

  (await files.pickFile()).deleteCopy();

  expect(originalFile.exists).toBe(true);
  expect(copiedFile.exists).toBe(Platform.OS !== 'ios');
});

test('pickFile returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('pickFile excludes no MIME type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await files.pickFile();

  expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
});

test("clearCache deletes only the app's own files", async () => {
  const cachedFiles = ['exports', 'Print', 'DocumentPicker', 'fonts'].map((name) =>
    writeCacheFile(name),
  );

  await files.clearCache();

  expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, false, false, true]);
});
