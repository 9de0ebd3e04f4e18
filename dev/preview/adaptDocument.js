// Gives the DOM the behavior that native views have by default.

const STYLE_SHEET = `
  /* The app draws its own focus ring, and a native input shrinks with its row. */
  input, textarea { outline: none; min-width: 0; }
  /* A native text is painted above the positioned siblings that precede it. */
  :where(.is_Text) { position: relative; }
`;

function adaptElement(element) {
  // ARIA requires a level, which native headings do not have.
  if (element.matches('[role="heading"]:not([aria-level])')) element.ariaLevel = '2';
  // ARIA prohibits a label on plain text, and browsers do not read soft hyphens aloud.
  if (element.matches('.is_Text[aria-label]:not([role])')) element.removeAttribute('aria-label');
  // A hardware keyboard can scroll a native scroll view.
  if (element.matches('div:not([tabindex])') && getComputedStyle(element).overflowY === 'auto') {
    element.tabIndex = 0;
  }
}

function handleMutation({ type, target, addedNodes }) {
  if (type === 'attributes') adaptElement(target);
  [...addedNodes]
    .filter((node) => node instanceof HTMLElement)
    .flatMap((element) => [element, ...element.querySelectorAll('*')])
    .forEach(adaptElement);
}

export function adaptDocument() {
  const style = document.createElement('style');
  style.textContent = STYLE_SHEET;
  document.head.append(style);

  new MutationObserver((mutations) => mutations.forEach(handleMutation)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-label'],
  });
}
