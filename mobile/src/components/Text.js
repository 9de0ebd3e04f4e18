import { Text as TamaguiText, styled } from '@tamagui/core';
import { Children, Fragment, createContext, useContext } from 'react';

import { hyphenateText } from '../i18n/hyphenateText';
import { joinNumberAndUnit } from '../utils/joinNumberAndUnit';

export const IsHyphenatedContext = createContext(false);

/** The default `maxFontSizeMultiplier` of the texts below. */
export const MaxFontScaleContext = createContext(undefined);

export const TEXT_VARIANTS = {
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
};

const StyledText = styled(TamaguiText, {
  color: '$text',
  textAlign: 'left',
  variants: { variant: TEXT_VARIANTS },
  defaultVariants: { variant: 'body' },
});

export function getPlainText(children) {
  return Children.toArray(children)
    .map((child) => (child.props ? getPlainText(child.props.children) : child))
    .join('');
}

/** Maps the strings among `children`. A nested `Text` maps its own. */
function mapStrings(children, mapString) {
  if (typeof children === 'string') return mapString(children);
  return Children.map(children, (child) => {
    if (typeof child === 'string') return mapString(child);
    return child?.type === Fragment ? mapStrings(child.props.children, mapString) : child;
  });
}

const joinAndHyphenate = (text) => hyphenateText(joinNumberAndUnit(text));

/** No-break spaces and soft hyphens are only drawn: selectable text gets the original words. */
function getLineBreakProps({ children, userSelect }, isHyphenated) {
  if (userSelect === 'text') return null;
  if (!isHyphenated) return { children: mapStrings(children, joinNumberAndUnit) };
  const plainText = getPlainText(children);
  return {
    // Android ignores soft hyphens at its default frequency. At this one it breaks other words too.
    android_hyphenationFrequency: 'normal',
    ...(hyphenateText(plainText) !== plainText && { 'aria-label': plainText }),
    children: mapStrings(children, joinAndHyphenate),
  };
}

export function Text({ maxFontSizeMultiplier, ...props }) {
  const isHyphenated = useContext(IsHyphenatedContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <StyledText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      {...props}
      {...getLineBreakProps(props, isHyphenated)}
    />
  );
}
