// A phone for Jest. The libraries' JavaScript runs for real, on stand-ins for their native modules.
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => {
    // Its own mock draws a sheet in place, where the real one draws it at the app's root.
    const { Portal, PortalProvider } = require('@gorhom/portal');
    return {
        __esModule: true,
        ...require('@gorhom/bottom-sheet/mock'),
        BottomSheetModalProvider: PortalProvider,
        BottomSheetModal: ({ children }) => <Portal>{children}</Portal>,
    };
});
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-sqlite offers each database to a development server, and there is none.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

const core = require('expo-modules-core');
const { ExpoDocumentPicker, FileSystem } = require('./phone/files');
const { ExpoSQLite } = require('./phone/sqlite');
const { ExpoLinking, ExpoSecureStore, ExpoWebBrowser } = require('./phone/system');

const standIns = { ExpoDocumentPicker, ExpoLinking, ExpoSecureStore, ExpoSQLite, ExpoWebBrowser, FileSystem };
const { requireNativeModule } = core;
core.requireNativeModule = (name) => standIns[name] ?? requireNativeModule(name);
