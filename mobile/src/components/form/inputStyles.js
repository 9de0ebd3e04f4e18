import { StyleSheet } from 'react-native';

export const inputStyles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 48,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: 'DMSans_400Regular',
    fontSize: 16,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
