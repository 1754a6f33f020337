/** Runs the app on an empty log, or on the sample season: `?season` in a browser, the dev menu on a phone. */
import { useEffect, useState } from 'react';
import { DevSettings, Platform } from 'react-native';
import App from '../App';
import type { Dependencies } from '../src/services/dependencies';
import { deviceDependencies } from '../src/services/device/deviceDependencies';
import { openSeasonDatabase } from './samples/seasonDatabase';
import { fakeStravaDependencies } from './strava/fakeDependencies';

const real = deviceDependencies('lanenote-dev.db');
const ownLog: Dependencies = { ...real, strava: fakeStravaDependencies(real.strava?.secrets) };
const sampleSeason: Dependencies = { ...ownLog, openDatabase: openSeasonDatabase };

const isBrowser = Platform.OS === 'web';

export default function DevApp() {
    const [showsSeason, setShowsSeason] = useState(
        isBrowser && new URLSearchParams(location.search).has('season'),
    );
    useEffect(() => {
        if (!isBrowser)
            DevSettings.addMenuItem('Sample season on or off', () => setShowsSeason((shows) => !shows));
    }, []);
    return <App key={String(showsSeason)} dependencies={showsSeason ? sampleSeason : ownLog} />;
}
