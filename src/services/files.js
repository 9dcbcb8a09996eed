import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-print and expo-document-picker write to the last two.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

// A4 with 15 mm margins, in points. Android takes its margins from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

function createExportFile(fileName) {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true });
  return new File(exportDirectory, fileName);
}

export const files = {
  /** Writes `text` to the cache directory and opens the system share sheet for the file. */
  async shareJson({ fileName, text }) {
    const file = createExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = createExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  /** Resolves to a cached copy of the picked file (`size`, `bytes()`, `delete()`), or null. */
  async pickFile() {
    // Android reports many JSON files as application/octet-stream, so no type is excluded.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    return canceled ? null : new File(assets[0].uri);
  },

  /** Deletes every file that the app has written to the cache directory. */
  async clearCache() {
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
  },
};
