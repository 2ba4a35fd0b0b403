import { StyleSheet, View } from 'react-native';

import { useServiceState } from '../../global/servicesContext.js';
import { spacing } from '../../global/theme.js';
import { formatDistance } from '../../shared/domain/format.js';
import { getMemberFrame } from '../../shared/domain/plus/replay.js';
import { MemberAvatar } from '../team/MemberAvatar.js';
import { STATUS_BADGES } from '../team/teamText.js';
import { Badge } from '../ui/Badge.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const BADGES = { ...STATUS_BADGES, left: { label: 'Left', tone: 'neutral' } };

export function MemberProgressRow({ member, track, route, timeMs, onSelect }) {
  const units = useServiceState('settings', (state) => state.units);
  const { status, isFresh, progressM } = getMemberFrame(member, track, timeMs);

  return (
    <Touchable onPress={() => onSelect(track)} style={styles.row}>
      <MemberAvatar label={member.label} color={member.color} isFresh={isFresh} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" style={styles.name}>
            {member.label}
          </Text>
          {status && <Badge {...BADGES[status]} />}
          {progressM !== null && (
            <Text variant="metadata" style={styles.distance}>
              {formatDistance(progressM, units)} of {formatDistance(route.lengthM, units)}
            </Text>
          )}
        </View>
        {progressM !== null && (
          <ProgressBar
            label={`Route progress of ${member.label}`}
            ratio={progressM / route.lengthM}
            color={member.color}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  distance: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
