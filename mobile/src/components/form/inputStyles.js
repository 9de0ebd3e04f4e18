import { StyleSheet } from 'react-native';

export const inputStyles = StyleSheet.create({
  // The frame around the input draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: 'DMSans_400Regular',
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
