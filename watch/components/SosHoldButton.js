import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../global/platformContext.js';
import { useHoldGesture } from '../../global/useHoldGesture.js';
import { watchColors } from '../watchColors.js';
import { EdgeButton } from './EdgeButton.js';
import { WatchText } from './WatchText.js';

export function SosHoldButton({ onComplete }) {
  const { vibrate } = usePlatform();
  const { isHolding, remainingSeconds, pressableProps } = useHoldGesture({
    actionLabel: 'Send SOS',
    onComplete,
    vibrate,
  });

  return (
    <>
      <EdgeButton
        aria-label="SOS"
        accessibilityHint="Hold for 3 seconds to alert your team"
        color="dangerFill"
        {...pressableProps}
      >
        <WatchText variant="title" style={styles.label}>
          SOS
        </WatchText>
        <WatchText variant="badge" allowFontScaling={false}>
          Hold 3 s
        </WatchText>
      </EdgeButton>
      {isHolding && (
        <View style={styles.countdown}>
          <WatchText variant="label">Keep holding</WatchText>
          <WatchText variant="largeNumber" style={styles.seconds}>
            {remainingSeconds}
          </WatchText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { lineHeight: 22 },
  // The finger covers the button, so the countdown uses the whole screen.
  countdown: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: watchColors.dangerFill,
    pointerEvents: 'none',
  },
  seconds: { fontSize: 64, lineHeight: 76 },
});
