const { createReadStream, readdirSync } = require('node:fs');
const path = require('node:path');

const MEDIAPIPE_DIRECTORY = path.dirname(require.resolve('@mediapipe/face_detection'));
const MEDIAPIPE_FILE_NAMES = readdirSync(MEDIAPIPE_DIRECTORY);
const CONTENT_TYPES = { '.js': 'text/javascript', '.wasm': 'application/wasm' };

/** Serves the script, WebAssembly and weights that the face detector's stand-in loads by URL. */
function serveMediaPipeFile(request, response, next) {
  const fileName = MEDIAPIPE_FILE_NAMES.find((name) => request.url === `/mediapipe/${name}`);
  if (!fileName) {
    next();
    return;
  }
  const contentType = CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  createReadStream(path.join(MEDIAPIPE_DIRECTORY, fileName)).pipe(response);
}

const config = require('../project.config').createMetroConfig(__dirname);

config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  serveMediaPipeFile(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
