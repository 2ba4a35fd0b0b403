import { StyleSheet, View } from 'react-native';

import { ALERT_TYPES } from '../../functions/contract/schemas.js';
import { colors, radii, sizes, tones } from '../../global/theme.js';
import { MARKER_SIZE } from '../../shared/domain/radarLayout.js';
import { MemberAvatar } from '../team/MemberAvatar.js';
import { STATUS_BADGES } from '../team/teamText.js';
import { Avatar } from '../ui/Avatar.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const AVATAR_SIZE = MARKER_SIZE - 2;

function getFrame({ x, y, width, height }, center) {
  const left = Math.round(center.x + x - width / 2);
  const top = Math.round(center.y + y - height / 2);
  return { left, top, width, height };
}

/** One teammate, or the count of several that overlap. `labelBox` is null if no label fits. */
export function RadarMarker({ marker, labelBox, center, isSelected, onPress }) {
  const { x, y, targets, label } = marker;
  const [target] = targets;
  const hasAlert = ALERT_TYPES.includes(target.status);
  const accentColor = hasAlert ? tones[STATUS_BADGES[target.status].tone].color : colors.text;
  const touchBox = { x, y, width: sizes.touchTarget, height: sizes.touchTarget };

  return (
    <>
      {labelBox && (
        <View aria-hidden style={[styles.box, styles.labelBox, getFrame(labelBox, center)]}>
          <Text
            variant="badge"
            color={accentColor}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
      <Touchable
        aria-label={`Radar marker: ${label}`}
        onPress={onPress}
        style={[styles.box, hasAlert && styles.onTop, getFrame(touchBox, center)]}
      >
        <View style={[styles.ring, (hasAlert || isSelected) && { borderColor: accentColor }]}>
          <View style={styles.outline}>
            {targets.length === 1 ? (
              <MemberAvatar {...target} size={AVATAR_SIZE} />
            ) : (
              <Avatar
                initials={targets.length}
                color={colors.text}
                size={AVATAR_SIZE}
                isHollow={targets.some(({ isFresh }) => !isFresh)}
              />
            )}
          </View>
        </View>
        {hasAlert && (
          <Icon name="alert-circle" size={16} color={accentColor} style={styles.alertIcon} />
        )}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  onTop: { zIndex: 1 },
  ring: { borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  outline: { padding: 1.5, borderRadius: radii.pill, backgroundColor: colors.surface },
  alertIcon: {
    position: 'absolute',
    top: 1,
    right: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  labelBox: { pointerEvents: 'none' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
});
