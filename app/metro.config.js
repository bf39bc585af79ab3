const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and the QR decoder ship as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Metro caches a module with the inlined URL, and would reuse it in a build for another server.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
