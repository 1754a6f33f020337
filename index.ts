/** The app's entry: it hands App the real parts. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { deviceParts } from './src/services/device/deviceParts';

const parts = deviceParts('lanenote.db');

registerRootComponent(() => createElement(App, { parts }));
