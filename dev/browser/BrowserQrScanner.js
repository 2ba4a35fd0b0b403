import { StyleSheet, View } from 'react-native';

import { TextField } from '../../components/ui/TextField.js';
import { spacing } from '../../global/theme.js';

export function BrowserQrScanner({ onScan, style }) {
  return (
    <View style={[styles.scanner, style]}>
      <TextField
        label="QR code text"
        hint="The preview has no camera. Enter the text of a QR code and press Enter."
        placeholder="trailkin://join/K7M4QX"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { justifyContent: 'center', padding: spacing.lg },
});
