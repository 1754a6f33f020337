/** The development entry: the same app, on its own database, with a stand-in for Strava. */
import { registerRootComponent } from 'expo';
import DevApp from './DevApp';

registerRootComponent(DevApp);
