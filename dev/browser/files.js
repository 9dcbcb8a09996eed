function downloadFile(fileName, text, type) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

/** Replaces the share sheet with a download. */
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
  // Downloads belong to the browser, so the preview has no cache to clear.
  async clearCache() {},
};
