import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../global/theme.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

export function ModalHeader({ title, onClose }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={sizes.maxChromeFontScale}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="text" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, minWidth: 0, marginVertical: spacing.sm, marginLeft: spacing.md },
});
