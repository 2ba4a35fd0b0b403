import { useStore } from 'zustand';

import { PanelButton } from './PanelButton.js';
import { PanelRow } from './PanelRow.js';
import { PanelSection } from './PanelSection.js';
import { PanelText } from './PanelText.js';

export function NotificationList({ session: { notifications, hasRealNotifications } }) {
  const { visibleById, scheduledById } = useStore(notifications.store);
  const visible = Object.values(visibleById).reverse();
  const scheduled = Object.values(scheduledById);

  return (
    <>
      <PanelSection title="Notifications">
        <PanelText>
          {hasRealNotifications
            ? 'This phone shows them in its own notification center.'
            : `${visible.length} shown, ${scheduled.length} scheduled`}
        </PanelText>
      </PanelSection>
      {visible.map(({ id, title, body, channel, canAcknowledge }) => (
        <PanelSection key={id} title={title}>
          <PanelText>{body}</PanelText>
          <PanelText>Channel: {channel}</PanelText>
          <PanelRow>
            <PanelButton label="Open" onPress={() => notifications.respond(id, 'open')} />
            {canAcknowledge && (
              <PanelButton
                label="Acknowledge"
                onPress={() => notifications.respond(id, 'acknowledge')}
              />
            )}
            <PanelButton label="Dismiss" onPress={() => notifications.dismiss(id)} />
          </PanelRow>
        </PanelSection>
      ))}
      {scheduled.map(({ id, title, body }) => (
        <PanelSection key={id} title={`Scheduled: ${title}`}>
          <PanelText>{body}</PanelText>
          <PanelRow>
            <PanelButton label="Show now" onPress={() => notifications.showScheduled(id)} />
          </PanelRow>
        </PanelSection>
      ))}
    </>
  );
}
