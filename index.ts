import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { phoneServices } from './src/services/device/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address when building.');

const services = phoneServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
