import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { Services } from '../src/services/Services';

const apiUrlOn = (hostname: string) =>
  `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;

// Each side is loaded on demand, since the phone's libraries can't even be imported in a browser.
async function devServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { browserServices } = await import('./browser/browserServices');
    const { showCaughtMail } = await import('./browser/caughtMail');
    showCaughtMail(apiUrlOn(location.hostname));
    return browserServices(apiUrlOn(location.hostname));
  }
  const { phoneServices } = await import('../src/services/phoneServices');
  // The server runs on the computer that the phone already reached for this bundle.
  const apiUrl = apiUrlOn(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
  const services = phoneServices(apiUrl);
  return {
    ...services,
    // So does the stand-in shop, which knows itself only as localhost.
    CheckoutView: ({ url, ...props }) =>
      createElement(services.CheckoutView, {
        ...props,
        url: url.replace(apiUrlOn('localhost'), apiUrl),
      }),
  };
}

registerRootComponent(
  lazy(async () => {
    const services = await devServices();
    return { default: () => createElement(App, { services }) };
  }),
);
