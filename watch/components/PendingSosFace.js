import { usePlatform } from '../../global/platformContext.js';
import { Face } from './Face.js';
import { LINK_STATUS_TEXTS } from './linkStatusTexts.js';
import { WatchText } from './WatchText.js';

/** An SOS that the phone has not confirmed. Its retries stop when the screen turns off. */
export function PendingSosFace({ linkStatus }) {
  const { KeepAwake } = usePlatform();

  return (
    <Face>
      <KeepAwake />
      <WatchText role="heading" variant="display" color="danger">
        SOS
      </WatchText>
      <WatchText variant="title">Not sent yet</WatchText>
      <WatchText aria-live="polite" color="warning">
        {LINK_STATUS_TEXTS[linkStatus] ?? 'Sending to phone…'}
      </WatchText>
      <WatchText variant="metadata" color="secondaryText">
        {'Still trying. Keep\nthis screen open.'}
      </WatchText>
    </Face>
  );
}
