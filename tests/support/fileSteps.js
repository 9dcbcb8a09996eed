import { pressButton, waitForIdle } from './interactions';

/** Makes the next file pick return `content`: a Buffer, or a value to serialize as JSON. */
export function stubPickedFile({ files }, content) {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  const file = {
    size: bytes.length,
    readBytes: jest.fn(async () => Uint8Array.from(bytes)),
    deleteCopy: jest.fn(),
  };
  files.pickFile.mockResolvedValueOnce(file);
  return file;
}

export function getSharedJson({ files }) {
  return JSON.parse(files.shareJson.mock.lastCall[0].text);
}

export async function selectMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
  await waitForIdle();
}
