/** Uses the app on the stand-in phone, with its real dependencies. Importing this gives each test a new phone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import App from '../../App';
import { deviceDependencies } from '../../src/services/device/deviceDependencies';
import { NOW, openLog } from '../sqlite';
import { disk, handOver, ownUri } from './files';
import { databases } from './sqlite';
import { system } from './system';

export const LOG_FILE = 'file:///app/Documents/SQLite/lanenote.db';
export const SAMPLE_FIT = readFileSync('dev/samples/sample.fit');
export const isIos = Platform.OS === 'ios';

jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
    disk.reset();
    databases.closeAll();
    disk.files.clear();
    system.reset();
    await AsyncStorage.clear();
});

/** Starts the app's process. `change` can replace some of its dependencies. */
export function launch(change = (_real) => ({})) {
    const real = deviceDependencies('lanenote.db');
    const dependencies = { ...real, now: () => NOW, ...change(real) };
    const mount = () => render(<App dependencies={dependencies} />);
    mount();
    return {
        /** As Android does within one process, at a change of font size or language. */
        remount() {
            screen.unmount();
            mount();
        },
    };
}

/** Puts a log that is past onboarding on the phone, after `job` has written to it. */
export async function installLog(job = async (_sql) => {}) {
    const { database, connection } = await openLog();
    await database.write(job);
    await connection.execAsync('VACUUM');
    disk.files.set(LOG_FILE, connection.fileBytes());
}

/** The names in the swimmer's own folder. */
export const ownFiles = () =>
    [...disk.files.keys()]
        .filter((uri) => uri.startsWith(ownUri('')))
        .map((uri) => uri.slice(ownUri('').length));

export const copiesOfFiles = () => [...disk.files.keys()].filter((uri) => uri.includes('Inbox/'));

/** Puts a file in the swimmer's own folder, unless it is there, and has them choose it in the picker. */
export function willPick(name, bytes?) {
    if (bytes) disk.files.set(ownUri(name), new Uint8Array(bytes));
    disk.namesToPick = [name];
}

export function openWithLanenote(name, bytes) {
    disk.files.set(ownUri(name), new Uint8Array(bytes));
    return act(async () => system.openLink(handOver(name, 'Documents/Inbox')));
}

export async function press(name) {
    const control = await waitFor(
        () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
    );
    await act(async () => fireEvent.press(control));
}

export const settle = () => waitFor(() => expect(screen.queryAllByTestId('running-task').length).toBe(0));

/** Presses each control, by its label or its text, and waits for what it started. */
export async function tap(...names) {
    for (const name of names) {
        await press(name);
        await settle();
    }
}

export async function type(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Android's Back button, or on iOS the swipe from the edge, which the stack reports in one of two ways. */
export function goBack() {
    return act(async () => {
        if (!isIos) return DeviceEventEmitter.emit('hardwareBackPress');
        const { props } = screen.UNSAFE_root.findAll((view) => view.props.onNativeDismissCancelled).at(-1);
        const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
        report({ nativeEvent: { dismissCount: 1 } });
    });
}

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const seesNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
