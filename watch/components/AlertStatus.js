import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../global/theme.js';
import { formatCount } from '../../shared/domain/format.js';
import { watchColors } from '../watchColors.js';
import { getConnectionWarning } from './linkStatusTexts.js';
import { WatchText } from './WatchText.js';

/** The warning comes before the count, so that large text never scrolls only the warning away. */
export function AlertStatus({ summary, linkStatus }) {
  const { alerts } = summary;
  const [firstAlert] = alerts;
  const warningText = getConnectionWarning(summary, linkStatus);
  const alertColor = firstAlert?.isSos ? 'danger' : 'warning';

  return (
    <>
      {warningText && (
        <WatchText aria-live="polite" color="warning">
          {warningText}
        </WatchText>
      )}
      <WatchText
        variant="badge"
        color={firstAlert ? 'background' : 'text'}
        style={[styles.count, firstAlert && { backgroundColor: watchColors[alertColor] }]}
      >
        {formatCount(alerts.length, 'alert')}
      </WatchText>
      {firstAlert && !warningText && (
        <WatchText aria-live="polite" color={alertColor} numberOfLines={1}>
          {firstAlert.isSos ? 'Details on phone' : firstAlert.title}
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
