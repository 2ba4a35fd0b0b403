import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/**
 * Stands in for the map's WebView in screen tests. It reports `ready` on mount, and collects the
 * parsed messages from the app in the `receivedMessages` prop of the view with testID "map".
 */
export function FakeWebView({ ref, onMessage, onRenderProcessGone, onContentProcessDidTerminate }) {
  const [receivedMessages] = useState([]);
  useImperativeHandle(ref, () => ({
    postMessage: (data) => receivedMessages.push(JSON.parse(data)),
  }));

  const reportReady = useEffectEvent(() =>
    onMessage({ nativeEvent: { data: JSON.stringify({ type: 'ready' }) } }),
  );
  useEffect(() => {
    reportReady();
  }, []);

  return (
    <View
      testID="map"
      receivedMessages={receivedMessages}
      onMessage={onMessage}
      onRenderProcessGone={onRenderProcessGone}
      onContentProcessDidTerminate={onContentProcessDidTerminate}
    />
  );
}
