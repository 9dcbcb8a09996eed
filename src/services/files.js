import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function createExportFile(fileName) {
  const exportDirectory = new Directory(Paths.cache, 'exports');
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
};
