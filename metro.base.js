// The Metro config that the app and its development entry share.
const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfigFor(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.watchFolders = [__dirname];
    // In a browser, expo-sqlite runs as WebAssembly.
    config.resolver.assetExts.push('wasm');
    return config;
};
