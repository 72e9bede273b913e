// The blink detector's models and WebAssembly, served with the site so that it asks no other host for them.
const path = require('path');
const CopyPlugin = require('copy-webpack-plugin');

const packageFolder = (name) => path.dirname(path.dirname(require.resolve(name)));

const faceModelFiles = new CopyPlugin({
  patterns: [
    {context: packageFolder('@vladmandic/human'), from: 'models/{blazeface,facemesh,iris}.{json,bin}'},
    {context: packageFolder('@tensorflow/tfjs-backend-wasm'), from: 'dist/*.wasm'},
  ].map((files) => ({...files, to: 'face-models/[name][ext]'})),
});

module.exports = {faceModelFiles};
