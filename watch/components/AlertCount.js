import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../global/theme.js';
import { formatCount } from '../../shared/domain/format.js';
import { watchColors } from '../watchColors.js';
import { LINK_STATUS_TEXTS } from './linkStatusTexts.js';
import { WatchText } from './WatchText.js';

/** Names the most urgent alert, unless the wearer first needs to know that the count may be wrong. */
function getDetailText({ alerts: [firstAlert], isOnline }, linkStatus) {
  if (linkStatus !== 'connected') return LINK_STATUS_TEXTS[linkStatus];
  if (!isOnline && !firstAlert?.isSos) return 'Phone is offline';
  return firstAlert?.title;
}

export function AlertCount({ summary, linkStatus }) {
  const { alerts } = summary;
  const color = alerts[0]?.isSos ? 'danger' : 'warning';
  const detailText = getDetailText(summary, linkStatus);

  return (
    <>
      <WatchText
        variant="badge"
        color={alerts.length > 0 ? 'background' : 'text'}
        style={[styles.count, alerts.length > 0 && { backgroundColor: watchColors[color] }]}
      >
        {formatCount(alerts.length, 'alert')}
      </WatchText>
      {detailText && (
        <WatchText aria-live="polite" color={color} numberOfLines={1}>
          {detailText}
        </WatchText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    marginTop: 2,
    paddingVertical: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: watchColors.surface,
  },
});
