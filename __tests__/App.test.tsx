import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { AppState, Platform } from 'react-native';
import App from '../App';
import { useTaskStore } from '../src/stores/taskStore';
import { fileOf } from '../test/files';
import { memoryStore, NOW, openLog, openSqlite } from '../test/sqlite';

jest.useFakeTimers();
configure({ asyncUtilTimeout: 20_000 });

function start(connection, dependencies = {}) {
    const files = {
        pick: async () => [fileOf(readFileSync('dev/samples/sample.fit'), 'sample.fit')],
        forget: jest.fn(),
    };
    render(
        <App
            dependencies={{
                openDatabase: async () => connection,
                files,
                flags: memoryStore(),
                strava: null,
                now: () => NOW,
                ...dependencies,
            }}
        />,
    );
    return files;
}

async function tap(...names) {
    for (const name of names) {
        const button = await screen.findByLabelText(name);
        await act(async () => fireEvent.press(button));
        await waitFor(() => expect(useTaskStore.getState().task).toBeNull());
    }
}

const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

afterEach(() => jest.clearAllMocks());

test('onboarding, then a watch file, its fix, its score and every tab', async () => {
    const files = start(await openSqlite());
    await tap('Continue', 'Get started', 'Import', 'Choose files');
    await sees('2,025 m');
    await tap('Join them', 'Save workout');
    await sees('Briefing');
    await sees('2,000 m');
    expect(files.forget).toHaveBeenCalled();

    await tap('Back', 'Workouts');
    await sees(/^Tue 15 Dec 2026|^Wed 16 Dec 2026/);
    await tap('Progress');
    await sees('Personal records');
    await tap('Insights', 'Plan a workout', 'Save workout');
    await sees('Log this workout');
    await tap('Settings');
    await sees('Delete all data');
});

test('a swim typed on the pad, and dated with the phone’s own picker, is scored', async () => {
    const picked = new Date(2027, 0, 5, 18, 10);
    start((await openLog()).connection);
    await tap('Log manually', '4', 'Next', '4', 'Next', '1', '4', '0', /^Date: /);
    if (Platform.OS === 'android') {
        jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ onValueChange }) =>
            onValueChange({}, picked),
        );
        fireEvent.press(screen.getByText('Date'));
    } else {
        fireEvent(screen.UNSAFE_getAllByProps({ mode: 'datetime' }).at(-1), 'change', {
            nativeEvent: { timestamp: picked.getTime() },
        });
    }
    await tap('Done', 'Save workout');
    await sees('Tue 5 Jan, 18:10');
    expect(screen.getByLabelText('Swim Score 72')).toBeOnTheScreen();
});

test('Home turns over when the app comes back on another day', async () => {
    let now = new Date(2027, 0, 10, 20).getTime();
    start((await openLog()).connection, { now: () => now });
    await sees('Sunday 10 January');
    now = new Date(2027, 0, 11, 7).getTime();
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await sees('Monday 11 January');
});

test('going back from a preview returns to the choice of files, and only then leaves', async () => {
    start((await openLog()).connection);
    await tap('Import', 'Choose files', 'Back');
    await sees('Getting a file');
    await tap('Back');
    await sees('No workouts yet');
});

describe('faults', () => {
    let logged;
    beforeEach(() => {
        logged = jest.spyOn(console, 'error').mockImplementation();
    });
    afterEach(() => logged.mockRestore());

    test('a failed save is told, loses nothing, and can be tried again', async () => {
        const { connection } = await openLog();
        start(connection);
        await tap('Import', 'Choose files');
        connection.onStatement = (source) => {
            if (source.includes('INSERT INTO lengths')) throw new Error('disk full');
        };
        await tap('Save workout');
        await sees(/nothing was changed/);
        expect([connection.dump().workouts, logged.mock.calls]).toEqual([
            [],
            expect.arrayContaining([[new Error('disk full')]]),
        ]);

        connection.onStatement = () => {};
        await tap('Save workout');
        await sees('Briefing');
    });

    test('a database from a newer version is explained', async () => {
        const { connection } = await openLog();
        await connection.execAsync('PRAGMA user_version = 99');
        start(connection);
        await sees(/saved by a newer version/);
    });

    test('a database that will not open is explained, and can be tried again', async () => {
        const { connection } = await openLog();
        start(connection, {
            openDatabase: jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(connection),
        });
        await sees(/Nothing has been deleted/);
        await tap('Try again');
        await sees('No workouts yet');
    });
});
