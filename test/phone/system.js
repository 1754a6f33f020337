// Links, the app's state, the system browser, secure storage and Android's date dialogs.
const { AppState, Linking, NativeModules } = require('react-native');

/** Makes React Native's own mock keep its listeners, and gives the way to call them. */
function emitterFor(mock) {
    const listeners = new Set();
    mock.addEventListener = (_event, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
    return (event) => [...listeners].forEach((listener) => listener(event));
}

// React Native defines this, and Node 20 doesn't.
globalThis.navigator ??= { product: 'ReactNative' };

const emitLink = emitterFor(Linking);

const system = {
    reset() {
        Object.assign(system, {
            latestLink: null,
            secrets: new Map(),
            /** The page that the browser shows, and on iOS the way to end its session. */
            browser: null,
            /** What the swimmer will choose in Android's dialogs. Null dismisses them. */
            dateToPick: null,
        });
    },
    setAppState: emitterFor(AppState),
    /** expo-linking keeps the latest link, whether or not it launched the app. */
    openLink(url) {
        system.latestLink = url;
        emitLink({ url });
    },
};

const ExpoLinking = {
    getLinkingURL: () => system.latestLink,
    clearInitialURL: () => void (system.latestLink = null),
};

const ExpoSecureStore = {
    getValueWithKeyAsync: async (key) => system.secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void system.secrets.set(key, value),
    deleteValueWithKeyAsync: async (key) => void system.secrets.delete(key),
};

/** iOS has a sign-in session of its own. On Android the library opens a page, and watches links and the app's state. */
const ExpoWebBrowser = {
    openAuthSessionAsync: (url) => new Promise((end) => (system.browser = { url, end })),
    async openBrowserAsync(url) {
        system.browser = { url };
        return { type: 'opened' };
    },
};

/** Each dialog keeps the other half of the value that it was opened with (DatePickerModule.java). */
const dialog = (action, merge) => ({
    async open({ value }) {
        if (!system.dateToPick) return { action: 'dismissedAction' };
        const [day, time] = merge(new Date(value), system.dateToPick);
        return { action, timestamp: new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0) };
    },
});

Object.assign(NativeModules, {
    RNCDatePicker: dialog('dateSetAction', (opened, picked) => [picked, opened]),
    RNCTimePicker: dialog('timeSetAction', (opened, picked) => [opened, picked]),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
});

module.exports = { ExpoLinking, ExpoSecureStore, ExpoWebBrowser, system };
