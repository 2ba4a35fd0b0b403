import { StyleSheet } from 'react-native';

import { spacing } from '../../global/theme.js';
import { useNow } from '../../global/useNow.js';
import { formatAge, formatTime } from '../../shared/domain/format.js';
import { formatTimeOrDateTime } from '../../shared/domain/timeOfDay.js';
import { ShareLinkNotice } from '../tripDetail/ShareLinkNotice.js';
import { joinDetails } from '../trips/tripText.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { ListRow } from '../ui/ListRow.js';
import { Section } from '../ui/Section.js';
import { MemberAvatar } from './MemberAvatar.js';
import { STATUS_BADGES } from './teamText.js';
import { useFinishEstimate } from './useFinishEstimate.js';
import { useIsSharing } from './useIsSharing.js';

function describeOwnPosition(position, { isSharing, now }) {
  if (!position) return 'None yet';
  const ageText = `${formatAge(now - position.recordedAt)} ago`;
  return isSharing ? ageText : `${ageText} · Your team may not see where you are`;
}

export function OwnStatusSection({ trip, self, onSelectMember, onOpenTrip }) {
  const now = useNow();
  const isSharing = useIsSharing(trip, self);
  const { finishAt, sunsetAt, isFinishAfterSunset } = useFinishEstimate(trip, self);

  const daylightText = joinDetails(
    finishAt !== null && `Finish about ${formatTimeOrDateTime(finishAt, now)}`,
    sunsetAt !== null && `Sunset ${formatTime(sunsetAt)}`,
  );

  return (
    <Section title="You" style={styles.section}>
      <Card>
        <ListRow
          leading={<MemberAvatar {...self} />}
          title="Your position"
          subtitle={describeOwnPosition(self.position, { isSharing, now })}
          trailing={<Badge {...STATUS_BADGES[self.status]} />}
          onPress={() => onSelectMember(self.memberId)}
        />
        {daylightText !== '' && (
          <ListRow
            icon="weather-sunset-down"
            iconColor={isFinishAfterSunset ? 'warning' : 'secondaryText'}
            title={daylightText}
            subtitle={isFinishAfterSunset && 'At your pace so far, you finish after sunset'}
          />
        )}
        <ListRow
          icon="bag-personal-outline"
          iconColor="secondaryText"
          title="Trip details"
          onPress={onOpenTrip}
        />
      </Card>
      <ShareLinkNotice trip={trip} />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.lg },
});
