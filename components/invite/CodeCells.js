import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';

import { JOIN_CODE_LENGTH } from '../../functions/contract/joinCode.js';
import { colors, radii, sizes } from '../../global/theme.js';
import { Text } from '../ui/Text.js';

/** Draws `code` with one cell per character. `activeIndex` marks the cell that is being typed. */
export function CodeCells({
  code,
  isOnBrand = false,
  isInvalid,
  activeIndex,
  style,
  ...viewProps
}) {
  return (
    <View style={[styles.cells, style]} {...viewProps}>
      {range(JOIN_CODE_LENGTH).map((index) => (
        <View
          key={index}
          style={[
            styles.cell,
            isOnBrand ? styles.onBrand : styles.onSurface,
            index === activeIndex && styles.active,
            isInvalid && styles.invalid,
          ]}
        >
          <Text
            variant="largeNumber"
            color={isOnBrand ? 'onBrand' : 'text'}
            maxFontSizeMultiplier={sizes.maxChromeFontScale}
          >
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  onBrand: { minHeight: sizes.touchTarget, backgroundColor: colors.onBrandFill },
  onSurface: { minHeight: 60, borderWidth: 1, borderColor: colors.controlBorder },
  active: { borderColor: colors.action, backgroundColor: colors.actionSoft },
  invalid: { borderColor: colors.danger },
});
