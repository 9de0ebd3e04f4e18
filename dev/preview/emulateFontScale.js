// Stands in for the phone's text size setting, which react-native-web lacks.
import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '.is_Text, input, textarea';

/** The props that limit scaling never reach the DOM, so they are read from React's fibers. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTexts(elements, fontScale) {
  for (const element of elements) element.removeAttribute('data-font-scaled');
  // All reads precede the writes, so that the browser computes styles once.
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize, lineHeight, scale: Math.min(fontScale, getMaxFontScale(element)) };
  });
  elements.forEach((element, index) => {
    const { fontSize, lineHeight, scale } = sizes[index];
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
    element.setAttribute('data-font-scaled', '');
  });
}

const listChangedTexts = ({ type, target, addedNodes }) =>
  (type === 'attributes' ? [target] : [...addedNodes])
    .filter((node) => node instanceof HTMLElement)
    .flatMap((element) => [element, ...element.querySelectorAll(TEXT_SELECTOR)])
    .filter((element) => element.matches(TEXT_SELECTOR));

/** Reports `fontScale` to the app, and scales font sizes and line heights as native texts do. */
export function emulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const style = document.createElement('style');
  style.textContent = `[data-font-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`;
  document.head.append(style);

  new MutationObserver((mutations) =>
    scaleTexts(mutations.flatMap(listChangedTexts), fontScale),
  ).observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
