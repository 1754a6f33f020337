/** The real database, files, flags, Strava and clock. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Dependencies } from '../dependencies';
import { filePicker } from './filePicker';
import { stravaOnPhone } from './stravaOnPhone';

export function deviceDependencies(databaseName: string): Dependencies {
    return {
        openDatabase: () => openDatabaseAsync(databaseName),
        files: filePicker,
        flags: AsyncStorage,
        strava: Platform.OS === 'web' ? null : stravaOnPhone(),
        now: () => Date.now(),
    };
}
