import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  IsHyphenatedContext,
  MaxFontScaleContext,
  TEXT_VARIANTS,
  Text,
  getPlainText,
} from './Text';
import { hyphenateText } from '../i18n/hyphenateText';

// The mean width of a letter in a long word, in units of the font size.
const LETTER_WIDTH = 0.55;
// A word that needs more shrinking than this breaks.
const MIN_SCALE_RATIO = 0.7;
const WORD_PATTERN = /[a-zäöüß]+/gi;

export const getLongestWordLength = (text) =>
  Math.max(1, ...(text.match(WORD_PATTERN) ?? []).map(({ length }) => length));

/**
 * A `Text` for names, such as a medicine's, which no dictionary hyphenates. Enlarged text shrinks
 * until its longest word fits on a line. `inset` is the part of the window's width beside the text.
 */
export function FittedText({ inset, variant, maxFontSizeMultiplier, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const isHyphenated = useContext(IsHyphenatedContext);
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const maxScale = maxFontSizeMultiplier ?? inheritedMaxScale;
  const scale = Math.min(fontScale, maxScale ?? fontScale);

  function getFittingScale() {
    const text = getPlainText(props.children);
    const letterCount = getLongestWordLength(isHyphenated ? hyphenateText(text) : text);
    const wordWidth = letterCount * LETTER_WIDTH * TEXT_VARIANTS[variant].fontSize;
    return Math.min(scale, Math.max((width - inset) / wordWidth, scale * MIN_SCALE_RATIO, 1));
  }

  return (
    <MaxFontScaleContext value={scale > 1 ? getFittingScale() : maxScale}>
      <Text variant={variant} {...props} />
    </MaxFontScaleContext>
  );
}
