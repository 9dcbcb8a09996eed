import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-print and expo-document-picker write to the last two.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

// A4 with 15 mm margins, in points. Android takes its margins from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

/** Writes `content` to the cache directory and returns the file's URI. */
function writeExportFile(fileName, content, encoding) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

export const files = {
  async shareJson({ fileName, text }) {
    await shareAsync(writeExportFile(fileName, text, 'utf8'), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },

  async sharePdf({ fileName, html }) {
    // Expo Go on Android denies access to the printed file, so its content is taken as base64.
    const { base64 } = await printToFileAsync({ html, base64: true, ...A4_PAGE });
    await shareAsync(writeExportFile(fileName, base64, 'base64'), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  /** Resolves to `{ size, readBytes, deleteCopy }`, or to null if the picker is cancelled. */
  async pickFile() {
    // Android reads the original, because Expo Go there denies access to the picker's copy.
    const isCopied = Platform.OS === 'ios';
    // Android reports many JSON files as application/octet-stream, so no type is excluded.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: isCopied,
    });
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      readBytes: () => file.bytes(),
      deleteCopy() {
        if (isCopied) {
          file.delete();
        }
      },
    };
  },

  /** Deletes every file that the app has written to the cache directory. */
  async clearCache() {
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
  },
};
