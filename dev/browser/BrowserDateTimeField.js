import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text.js';
import { colors, fonts, radii, sizes, spacing, typography } from '../../global/theme.js';

const INPUTS_BY_MODE = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
  time: { type: 'time', pattern: 'HH:mm' },
};

const INPUT_CSS = {
  boxSizing: 'border-box',
  minHeight: sizes.touchTarget,
  paddingInline: spacing.md,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.control,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};

export function BrowserDateTimeField({ label, valueMs, mode, onChange }) {
  const { type, pattern } = INPUTS_BY_MODE[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, valueMs);
    if (isValid(date)) onChange(date.getTime());
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <input
        aria-label={label}
        type={type}
        value={format(valueMs, pattern)}
        onChange={handleChange}
        style={INPUT_CSS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
