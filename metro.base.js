// The Metro config that the app and its development entry share.
const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfigFor(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.watchFolders = [__dirname];
    // In a browser, expo-sqlite runs as WebAssembly.
    config.resolver.assetExts.push('wasm');
    // A module runs when it is first used, so start-up doesn't wait for the readers, the planner or other screens.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return config;
};
