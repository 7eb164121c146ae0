const { copyFileSync } = require('node:fs');
const path = require('node:path');

const { createMetroConfig } = require('../metro.shared');

// Skia needs CanvasKit in a browser. Serving it from here keeps the preview off the network.
copyFileSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  path.join(__dirname, 'public/canvaskit.wasm'),
);

module.exports = createMetroConfig(__dirname);
