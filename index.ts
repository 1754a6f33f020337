/** The app's entry: it hands App the real dependencies. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { deviceDependencies } from './src/services/device/deviceDependencies';

const dependencies = deviceDependencies('lanenote.db');
dependencies.database.openAhead();

registerRootComponent(() => createElement(App, { dependencies }));
