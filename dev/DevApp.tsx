/** Runs the app on an empty log, or on the sample season: `?season` in a browser, the dev menu on a phone. */
import { useEffect, useState } from 'react';
import { DevSettings, Platform } from 'react-native';
import App from '../App';
import type { AppParts } from '../src/services/appParts';
import { deviceParts } from '../src/services/device/deviceParts';
import { openSeasonDatabase } from './samples/seasonDatabase';
import { fakeStravaParts } from './strava/fakeParts';

const real = deviceParts('lanenote-dev.db');
const ownLog: AppParts = { ...real, strava: fakeStravaParts(real.strava?.secrets) };
const sampleSeason: AppParts = { ...ownLog, openDatabase: openSeasonDatabase };

const isBrowser = Platform.OS === 'web';

export default function DevApp() {
    const [showsSeason, setShowsSeason] = useState(
        isBrowser && new URLSearchParams(location.search).has('season'),
    );
    useEffect(() => {
        if (!isBrowser)
            DevSettings.addMenuItem('Sample season on or off', () => setShowsSeason((shows) => !shows));
    }, []);
    return <App key={String(showsSeason)} parts={showsSeason ? sampleSeason : ownLog} />;
}
