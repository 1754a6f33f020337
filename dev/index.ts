/** The development entry: the same app, on its own database, with a stand-in for Strava. */
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import DevApp from './DevApp';

// For looking at the database from the console, and for the benchmark's bare insert.
Object.assign(globalThis, { openDatabaseAsync });

registerRootComponent(DevApp);
