import { Text as TamaguiText, styled } from '@tamagui/core';

export const Text = styled(TamaguiText, {
  color: '$text',
  position: 'relative',
  textAlign: 'left',
  variants: {
    variant: {
      display: { fontFamily: '$serif', fontSize: 36, lineHeight: 42, letterSpacing: -0.6 },
      title: { fontFamily: '$serif', fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
      heading: { fontFamily: '$serif', fontSize: 21, lineHeight: 28 },
      figure: { fontFamily: '$serif', fontSize: 18, lineHeight: 23 },
      body: { fontFamily: '$body', fontSize: 16, lineHeight: 23 },
      bodyStrong: { fontFamily: '$bodySemibold', fontSize: 16, lineHeight: 23 },
      caption: { fontFamily: '$body', fontSize: 14, lineHeight: 20, color: '$textMuted' },
      captionStrong: { fontFamily: '$bodySemibold', fontSize: 14, lineHeight: 20 },
      small: { fontFamily: '$body', fontSize: 12, lineHeight: 16, color: '$textMuted' },
      overline: {
        fontFamily: '$bodySemibold',
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1,
        textTransform: 'uppercase',
        color: '$textMuted',
      },
    },
  },
  defaultVariants: { variant: 'body' },
});
