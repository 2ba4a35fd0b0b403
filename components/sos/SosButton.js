import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../global/theme.js';
import { isSosDelivered } from '../../shared/domain/alertDetails.js';
import { BottomPanel } from '../ui/BottomPanel.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { HoldProgress } from './HoldProgress.js';
import { useOwnSos } from './useOwnSos.js';
import { useSosHold } from './useSosHold.js';

/** The round button beside the tab bar. A hold raises the SOS; a shorter press opens its screen. */
export function SosButton() {
  const navigation = useNavigation();
  const ownSos = useOwnSos();
  const statusText = ownSos && (isSosDelivered(ownSos) ? 'is on' : 'not sent');
  const openSosScreen = () => navigation.navigate('Sos');
  const hold = useSosHold({ onRaise: openSosScreen });

  return (
    <View>
      {/* The thumb covers the button, so the countdown appears above it. */}
      {hold.isHolding && (
        <View style={styles.countdown}>
          <HoldProgress color={colors.danger} />
          <Text variant="label" color="onBrand" maxFontSizeMultiplier={sizes.maxChromeFontScale}>
            Keep holding · {hold.remainingSeconds}
          </Text>
        </View>
      )}
      <Pressable
        role="button"
        aria-label={ownSos ? `SOS ${statusText}` : 'SOS'}
        accessibilityHint={ownSos ? 'Shows your SOS' : 'Hold for 3 seconds to alert your team'}
        onPress={openSosScreen}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        {...(!ownSos && hold.pressableProps)}
      >
        <Text variant="title" color="onBrand" allowFontScaling={false} style={styles.title}>
          SOS
        </Text>
        <Text variant="caption" color="onBrand" allowFontScaling={false}>
          {statusText ?? 'Hold'}
        </Text>
      </Pressable>
      <BottomPanel
        isVisible={Boolean(hold.errorMessage)}
        title="SOS not sent"
        onClose={hold.clearError}
      >
        <Notice tone="danger" message={hold.errorMessage} />
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.sosButton,
    height: sizes.sosButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    ...shadows.floating,
  },
  pressed: { transform: [{ scale: 1.08 }] },
  title: { marginBottom: -spacing.xs },
  countdown: {
    position: 'absolute',
    right: 0,
    bottom: sizes.sosButton + spacing.md,
    width: 272,
    alignItems: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
