import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { AccessibilityInfo } from 'react-native';
import { fakeStravaDependencies } from '../dev/strava/fakeDependencies';
import { TEST_CODE } from '../dev/strava/fakeStrava';
import { TEST_CLIENT_IDS, TEST_SECRET } from '../dev/strava/testLogins';
import { StravaFailure } from '../src/services/strava/failures';
import { installLog, isIos, launch, press, sees, tap, type } from '../test/phone/swimmer';
import { system } from '../test/phone/system';

const SLOW_REPLY_MS = 8000;

/** The phone's own keychain and browser, with a stand-in for Strava's server. Gives the requests that reach it. */
async function launchAtStrava() {
    const { http } = fakeStravaDependencies();
    const requests = [];
    http.interceptors.response.use(async (reply) => {
        requests.push(reply.config.url);
        if (reply.config.url.endsWith('/laps')) await delay(SLOW_REPLY_MS);
        return reply;
    });
    await installLog();
    launch((real) => ({ strava: { ...real.strava, http } }));
    await tap('Settings', 'Strava');
    return requests;
}

async function startSigningIn(clientId = TEST_CLIENT_IDS.working) {
    await type('Client ID', clientId);
    await type('Client secret', TEST_SECRET);
    await press('Connect');
    await waitFor(() => expect(system.browser).not.toBeNull());
}

/** On Android the app comes to the front a moment before the link does. */
async function agreeOnStrava() {
    const state = new URL(system.browser.url).searchParams.get('state');
    const url = `lanenote://localhost/strava?state=${state}&code=${TEST_CODE}&scope=read,activity:read_all`;
    if (isIos) return act(async () => system.browser.end({ type: 'success', url }));
    await act(async () => system.setAppState('active'));
    await act(() => jest.advanceTimersByTimeAsync(300));
    await act(async () => system.openLink(url));
}

async function deleteAllData() {
    await tap('Back', 'Delete all data');
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete everything');
    await sees('Where do you usually swim?');
}

test('the redirect connects, and Delete all data revokes the access and empties every store', async () => {
    await AsyncStorage.setItem('lanenote.theme', 'light');
    const requests = await launchAtStrava();
    await startSigningIn();
    expect(system.browser.url).not.toContain(TEST_SECRET);
    await agreeOnStrava();
    await sees('Sync now');
    expect([...system.secrets.values()].join()).toContain(TEST_SECRET);

    await deleteAllData();
    expect([requests.at(-1), system.secrets.size, await AsyncStorage.getAllKeys()]).toEqual([
        '/oauth/revoke',
        0,
        [],
    ]);
});

test('a sync that is under way writes nothing back after Delete all data', async () => {
    const requests = await launchAtStrava();
    await startSigningIn();
    await agreeOnStrava();
    await press('Sync now');
    await waitFor(() => expect(requests.at(-1)).toMatch(/laps$/));
    await deleteAllData();
    await tap('Continue', 'Get started');
    await act(() => jest.advanceTimersByTimeAsync(SLOW_REPLY_MS * 2));
    await sees('No workouts yet');
    await tap('Settings');
    await sees('Not connected');
});

test('offline, Delete all data still removes the secrets, and says that Strava wasn’t told', async () => {
    await launchAtStrava();
    await startSigningIn(TEST_CLIENT_IDS.offline);
    await agreeOnStrava();
    await sees('Sync now');
    await deleteAllData();
    await sees(/Strava couldn’t be told/);
    expect(system.secrets.size).toBe(0);
});

test('closing the browser connects nothing', async () => {
    const requests = await launchAtStrava();
    await startSigningIn();
    await act(async () => (isIos ? system.browser.end({ type: 'cancel' }) : system.setAppState('active')));
    await sees(new StravaFailure('denied').message);
    expect([requests, system.secrets.size]).toEqual([[], 0]);
});

test('a screen reader is told what is wrong with a form', async () => {
    await launchAtStrava();
    await tap('Connect');
    const liveViews = screen.UNSAFE_root.findAll(
        ({ props }) => (props['aria-live'] ?? props.accessibilityLiveRegion) === 'polite',
    );
    // Text doesn't map aria-live, and Android leaves out a view that draws nothing.
    expect(liveViews.length).toBeGreaterThan(0);
    expect(liveViews.filter(({ props }) => props['aria-live'] && props.collapsable !== false).length).toBe(0);
    if (isIos)
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            expect.stringMatching(/secret/i),
        );
});
