import { Platform, requireNativeComponent } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

/** Keeps a web view's pages and frames from the camera, the microphone and the phone's location. */
export const NO_PERMISSIONS: WebViewProps =
  Platform.OS === 'android'
    ? {
        // The library has no prop for this on Android. See modules/checkout-web-view.
        nativeConfig: { component: requireNativeComponent('CheckoutWebView') },
        geolocationEnabled: false,
      }
    : // iOS gives no location to an app that states no reason for it.
      { mediaCapturePermissionGrantType: 'deny' };
