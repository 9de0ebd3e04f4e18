import { Text as TamaguiText, styled } from '@tamagui/core';
import { Children, Fragment, createContext, useContext } from 'react';

import { hyphenateText } from '../i18n/hyphenateText';

export const IsHyphenatedContext = createContext(false);

const StyledText = styled(TamaguiText, {
  color: '$text',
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

function getPlainText(children) {
  return Children.toArray(children)
    .map((child) => (child.props ? getPlainText(child.props.children) : child))
    .join('');
}

function hyphenateChildren(children) {
  return Children.map(children, (child) => {
    if (typeof child === 'string') return hyphenateText(child);
    return child?.type === Fragment ? hyphenateChildren(child.props.children) : child;
  });
}

/** Soft hyphens are only drawn: screen readers and selectable text get the original words. */
function getHyphenationProps({ children, userSelect }) {
  const plainText = getPlainText(children);
  const hasSoftHyphens = userSelect !== 'text' && hyphenateText(plainText) !== plainText;
  return {
    // Android ignores soft hyphens at its default frequency. At this one it breaks other words too.
    android_hyphenationFrequency: 'normal',
    ...(hasSoftHyphens && { 'aria-label': plainText }),
    children: hasSoftHyphens ? hyphenateChildren(children) : children,
  };
}

export function Text(props) {
  const isHyphenated = useContext(IsHyphenatedContext);
  return <StyledText {...props} {...(isHyphenated && getHyphenationProps(props))} />;
}
