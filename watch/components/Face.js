import { ScrollView, StyleSheet } from 'react-native';

/** Centers `children` inside a round screen, and scrolls when large text does not fit. */
export function Face({ children }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: '6%',
    paddingBottom: '2%',
    paddingHorizontal: '5%',
  },
});
