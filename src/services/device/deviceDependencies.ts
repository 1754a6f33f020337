/** The real database, files, flags, Strava and clock. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { StoredDatabase } from '../database/storedDatabase';
import type { Dependencies } from '../dependencies';
import { saveFile } from './fileSaver';
import { forgetCopies, pickFiles, watchOpenedFiles } from './incomingFiles';
import { sqliteFiles } from './sqliteFiles';
import { stravaOnPhone } from './stravaOnPhone';

export function deviceDependencies(databaseName: string): Dependencies {
    return {
        database: new StoredDatabase(sqliteFiles(databaseName)),
        files: { pick: pickFiles, watchOpened: watchOpenedFiles, forget: forgetCopies, save: saveFile },
        flags: AsyncStorage,
        strava: Platform.OS === 'web' ? null : stravaOnPhone(),
        now: () => Date.now(),
    };
}
