const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());
// SQLite and the QR decoder ship as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
