import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';

// react-native-webview defines this object before the page's own script runs.
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

/** Stands in for react-native-webview in a browser: an HTML `source`, `onMessage` and `postMessage`. */
export function IframeWebView({ ref, source, onMessage, style }) {
  const iframeRef = useRef(null);
  const html = useMemo(() => source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [source]);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => iframeRef.current.contentWindow.postMessage(data, '*'),
  }));

  useEffect(() => {
    function forwardMessage(event) {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage({ nativeEvent: { data: event.data } });
      }
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe ref={iframeRef} title="Map" srcDoc={html} style={iframeStyle} />
    </View>
  );
}

const iframeStyle = { position: 'absolute', width: '100%', height: '100%', border: 0 };
