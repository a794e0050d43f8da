// jest-expo turns every asset into the number 1. This keeps the file name, so tests can tell pins apart.
const path = require('node:path');

exports.process = (_source, filePath) => ({
  code: `module.exports = ${JSON.stringify({ uri: path.basename(filePath, '@3x.png') })};`,
});
