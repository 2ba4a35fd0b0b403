import { EdgeButton } from './EdgeButton.js';
import { Face } from './Face.js';
import { WatchText } from './WatchText.js';

export function RefusedSosFace({ message, onDismiss }) {
  return (
    <>
      <Face>
        <WatchText role="alert" variant="title" color="danger">
          SOS not sent
        </WatchText>
        <WatchText variant="metadata">{message}</WatchText>
      </Face>
      <EdgeButton color="surface" onPress={onDismiss}>
        <WatchText variant="label">Back</WatchText>
      </EdgeButton>
    </>
  );
}
