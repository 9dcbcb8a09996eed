// Checks the output of `expo export --source-maps` for iOS and Android.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_TOTAL_BYTES = 8_000_000;

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  assert.ok(sources.includes('/src/App.js'), `The ${platform} source map lacks /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|server)\//.test(source)),
    [],
  );

  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...fileNames].reduce(
    (sum, fileName) => sum + fs.statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  console.log(`${platform}: ${byteCount} bytes of bytecode and assets, no module from dev/`);
  assert.ok(
    byteCount <= MAX_TOTAL_BYTES,
    `The ${platform} export exceeds ${MAX_TOTAL_BYTES} bytes`,
  );
}
