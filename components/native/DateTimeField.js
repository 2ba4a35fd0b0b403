import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { formatDateTime, formatTime } from '../../shared/domain/format.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

function openAndroidDialog(mode, valueMs, onSelect) {
  DateTimePickerAndroid.open({
    mode,
    value: new Date(valueMs),
    is24Hour: true,
    onValueChange: (_event, date) => onSelect(date.getTime()),
  });
}

/** `mode` is 'datetime' or 'time'. */
export function DateTimeField({ label, valueMs, mode, onChange }) {
  const hasDate = mode === 'datetime';
  const valueText = hasDate ? formatDateTime(valueMs) : formatTime(valueMs);

  // Android has no combined dialog, so the time dialog follows the date dialog.
  function openAndroidDialogs() {
    const selectTime = (dateMs) => openAndroidDialog('time', dateMs, onChange);
    if (hasDate) openAndroidDialog('date', valueMs, selectTime);
    else selectTime(valueMs);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          display="compact"
          accentColor={colors.action}
          value={new Date(valueMs)}
          onValueChange={(_event, date) => onChange(date.getTime())}
          style={styles.iosPicker}
        />
      ) : (
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={openAndroidDialogs}
          style={styles.androidButton}
        >
          <Icon name={hasDate ? 'calendar-clock' : 'clock-outline'} color="action" />
          <Text style={styles.value}>{valueText}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  iosPicker: { alignSelf: 'flex-start', minHeight: sizes.touchTarget },
  androidButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  value: { flex: 1 },
});
