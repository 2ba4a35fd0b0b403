import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../../functions/contract/time.js';
import { usePlatform } from '../../global/platformContext.js';
import { useServices } from '../../global/servicesContext.js';
import { colors } from '../../global/theme.js';
import { LoadingState } from '../ui/LoadingState.js';
import { mapPageHtml } from './generated/mapPage.js';
import { getUpdateMessage } from './mapUpdate.js';

const LOAD_TIMEOUT_MS = 20 * SECOND_MS;
// A new source object would reload the page.
const SOURCE = { html: mapPageHtml };
// react-native-webview opens a URL outside this list in the browser, without asking the handler.
const ALL_ORIGINS = ['*'];

function isMapPageRequest({ url }) {
  return url === 'about:blank';
}

/** One WebView with the map page. It sends what changed in `mapState`, and answers tile requests. */
export function MapPage({ mapState, onEvent, onFailure }) {
  const { WebView } = usePlatform();
  const { clock, tiles } = useServices();
  const webViewRef = useRef(null);
  const sentStateRef = useRef({});
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (loadCount === 0) return clock.setInterval(onFailure, LOAD_TIMEOUT_MS);
  }, [clock, loadCount, onFailure]);

  useEffect(() => {
    if (loadCount === 0) return;
    const message = getUpdateMessage(sentStateRef.current, mapState);
    sentStateRef.current = mapState;
    if (message) webViewRef.current.postMessage(JSON.stringify(message));
  }, [loadCount, mapState]);

  async function answerTileRequest({ requestId, sourceId, tile }) {
    const result = await tiles.readTile(sourceId, tile).then(
      (bytes) => ({ base64: bytes && toBase64(bytes) }),
      (error) => ({ error: String(error) }),
    );
    webViewRef.current?.postMessage(JSON.stringify({ type: 'tile', requestId, ...result }));
  }

  function receiveMessage({ nativeEvent }) {
    const message = JSON.parse(nativeEvent.data);
    switch (message.type) {
      case 'ready':
        sentStateRef.current = {};
        setLoadCount((count) => count + 1);
        break;
      case 'tileRequested':
        answerTileRequest(message);
        break;
      case 'failed':
        onFailure();
        break;
      default:
        onEvent?.(message);
    }
  }

  return (
    <>
      <WebView
        ref={webViewRef}
        source={SOURCE}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isMapPageRequest}
        onMessage={receiveMessage}
        onError={onFailure}
        onRenderProcessGone={onFailure}
        onContentProcessDidTerminate={onFailure}
        scrollEnabled={false}
        nestedScrollEnabled
        overScrollMode="never"
        setBuiltInZoomControls={false}
        // Markers are laid out for a fixed text size. The team list follows the system's size.
        textZoom={100}
        dataDetectorTypes={['none']}
        style={styles.webView}
      />
      {loadCount === 0 && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState label="Loading the map" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: colors.mapGround },
});
