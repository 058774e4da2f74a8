import { WebView } from 'react-native-webview';

export interface CheckoutViewProps {
  url: string;
  onFailure: () => void;
}

/** The shop's own website. It is given its address and nothing else, and has no way to call the app. */
export function CheckoutView({ url, onFailure }: CheckoutViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      onError={onFailure}
      // Below 500 the shop shows its own error, as when a form has a mistake in it.
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && onFailure()}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}
