import { useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import { Button } from '../../components/Button';
import { appLinkOf, isPage, isSecurePage } from './checkoutLinks';
import { NO_PERMISSIONS } from './noPermissions';

export interface CheckoutViewProps {
  url: string;
  onLoad: () => void;
  onFailure: () => void;
  /** The page asks for another app, such as a bank's. Nothing has been opened yet. */
  onAppLink: (url: string) => void;
  /** The page asked for a window of its own, which a web view can't give it. */
  onPopup: () => void;
}

// The library's own list drops other addresses, since neither system says which apps are installed.
const EVERY_ADDRESS = ['*'];

/** The shop's own website. It is given its address and nothing else, and has no way to call the app. */
export function CheckoutView({ url, onLoad, onFailure, onAppLink, onPopup }: CheckoutViewProps) {
  const page = useRef<WebView>(null);
  const [hasOpenedWindow, setHasOpenedWindow] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);

  function offerApp(target: string) {
    const link = appLinkOf(target);
    if (link) onAppLink(link);
  }

  function loadOrOfferApp(target: string) {
    if (isPage(target)) return true;
    offerApp(target);
    return false;
  }

  // The library never shows a real popup. A second web view, or the browser, would lack the shop's cookies.
  function openInPlace(target: string) {
    if (!isPage(target)) return offerApp(target);
    onPopup();
    if (!isSecurePage(target)) return;
    setHasOpenedWindow(true);
    page.current?.injectJavaScript(`location.assign(${JSON.stringify(target)}); true;`);
  }

  return (
    <>
      <WebView
        ref={page}
        source={{ uri: url }}
        {...NO_PERMISSIONS}
        incognito
        startInLoadingState
        originWhitelist={EVERY_ADDRESS}
        onShouldStartLoadWithRequest={(request) => loadOrOfferApp(request.url)}
        onOpenWindow={({ nativeEvent }) => openInPlace(nativeEvent.targetUrl)}
        onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
        onLoad={onLoad}
        onError={onFailure}
        // Below 500 the shop shows its own error, as when a form has a mistake in it.
        onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && onFailure()}
        onContentProcessDidTerminate={onFailure}
        onRenderProcessGone={onFailure}
      />
      {hasOpenedWindow && canGoBack && (
        <Button
          tone="quiet"
          icon="arrow-back"
          label="Previous page"
          onPress={() => page.current?.goBack()}
        />
      )}
    </>
  );
}
