import { StyleSheet, Text } from 'react-native';

import { colors } from '../../global/theme.js';

export function PanelText({ children }) {
  return <Text style={styles.text}>{children}</Text>;
}

const styles = StyleSheet.create({
  text: { color: colors.secondaryText, fontSize: 13 },
});
