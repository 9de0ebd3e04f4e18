import { StyleSheet, View } from 'react-native';

/** Keeps the app at a phone's width in a desktop browser. */
export function PhoneFrame({ children }) {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#39423C' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
