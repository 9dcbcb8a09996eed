function downloadFile(fileName, text, type) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

function requestFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Replaces the share sheet with a download, and the document picker with a file input. */
export const browserFiles = {
  async shareJson({ fileName, text }) {
    downloadFile(fileName, text, 'application/json');
  },
  async sharePdf({ fileName, html }) {
    downloadFile(`${fileName}.html`, html, 'text/html');
  },
  async shareText(text) {
    downloadFile('shared.txt', text, 'text/plain');
  },
  // The browser makes no copies of files, so `deleteCopy` and `clearCache` have nothing to remove.
  async pickFile() {
    const file = await requestFile();
    return file && { size: file.size, readBytes: () => file.arrayBuffer(), deleteCopy() {} };
  },
  async clearCache() {},
};
