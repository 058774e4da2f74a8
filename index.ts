import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { phoneServices } from './src/services/phoneServices';

// app.config.ts refuses to build a release without it, so only a development build can throw here.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Start the app with `npm run dev`, or set EXPO_PUBLIC_API_URL.');

const services = phoneServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
