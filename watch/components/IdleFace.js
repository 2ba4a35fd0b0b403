import { Face } from './Face.js';
import { LINK_STATUS_TEXTS } from './linkStatusTexts.js';
import { WatchText } from './WatchText.js';

export function IdleFace({ linkStatus }) {
  const isConnected = linkStatus === 'connected';

  return (
    <Face>
      <WatchText color="brand">Trailkin</WatchText>
      <WatchText
        role="heading"
        variant="label"
        color={linkStatus === 'unreachable' ? 'warning' : 'text'}
      >
        {isConnected ? 'No trip under way' : LINK_STATUS_TEXTS[linkStatus]}
      </WatchText>
      <WatchText variant="metadata" color="secondaryText">
        {isConnected
          ? 'Start or join a trip on your phone.'
          : 'Keep your phone close and open Trailkin on it.'}
      </WatchText>
    </Face>
  );
}
