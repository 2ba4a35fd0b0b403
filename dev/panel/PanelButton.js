import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Text } from 'react-native';

import { colors, radii, spacing } from '../../global/theme.js';
import { showToast } from './toast.js';

/** Disabled while the promise of `onPress` is pending. A rejection appears as a toast. */
export function PanelButton({ label, onPress, isSelected = false, style, ...pressableProps }) {
  const [isPending, setIsPending] = useState(false);

  async function handlePress() {
    setIsPending(true);
    try {
      await onPress();
    } catch (error) {
      showToast({ title: `${label} failed`, body: error.message });
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Pressable
      role="button"
      disabled={isPending}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        style,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
      {...pressableProps}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel, isPending && styles.pending]}>
        {label}
      </Text>
      {isPending && <ActivityIndicator color={colors.action} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selectedButton: { borderColor: colors.text, backgroundColor: colors.text },
  pressedButton: { opacity: 0.6 },
  label: { color: colors.text, fontSize: 13, fontWeight: '600' },
  selectedLabel: { color: colors.onBrand },
  pending: { opacity: 0.2 },
});
