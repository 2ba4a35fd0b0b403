import { BottomPanelOverlay } from '../ui/BottomPanelOverlay.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Text } from '../ui/Text.js';

/** Not a Modal: when a Modal and one inside it close together, iOS dismisses only the inner one. */
export function DiscardPanel({ onDiscard, onCancel }) {
  return (
    <BottomPanelOverlay
      title="Discard your changes?"
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button label="Discard" variant="danger" onPress={onDiscard} />
          <Button label="Keep drawing" variant="secondary" onPress={onCancel} />
        </ButtonRow>
      }
    >
      <Text color="secondaryText">The waypoints you just placed or moved will be lost.</Text>
    </BottomPanelOverlay>
  );
}
