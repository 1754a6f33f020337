/** Runs the app on an empty log, or on the sample season: `?season` in a browser, the dev menu on a phone. */
import { once } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { DevSettings, Platform } from 'react-native';
import App from '../App';
import { StoredDatabase } from '../src/services/database/storedDatabase';
import type { Dependencies } from '../src/services/dependencies';
import { deviceDependencies } from '../src/services/device/deviceDependencies';
import { sqliteFiles } from '../src/services/device/sqliteFiles';
import { watchDroppedFiles } from './droppedFiles';
import { addSampleSeason } from './samples/season';
import { fakeStravaDependencies } from './strava/fakeDependencies';

const isBrowser = Platform.OS === 'web';

const real = deviceDependencies('lanenote-dev.db');
const ownLog: Dependencies = {
    ...real,
    files: isBrowser ? { ...real.files, watchOpened: watchDroppedFiles } : real.files,
    strava: fakeStravaDependencies(real.strava?.secrets),
};

/** The season has a file of its own, made afresh at each start. The app's first read queues behind that. */
const sampleSeason = once((): Dependencies => {
    const database = new StoredDatabase(sqliteFiles('lanenote-season.db'));
    database.erase().catch(console.error);
    database.write((sql) => addSampleSeason(sql, Date.now())).catch(console.error);
    return { ...ownLog, database };
});

export default function DevApp() {
    const [showsSeason, setShowsSeason] = useState(
        isBrowser && new URLSearchParams(location.search).has('season'),
    );
    useEffect(() => {
        if (!isBrowser)
            DevSettings.addMenuItem('Sample season on or off', () => setShowsSeason((shows) => !shows));
    }, []);
    return <App key={String(showsSeason)} dependencies={showsSeason ? sampleSeason() : ownLog} />;
}
