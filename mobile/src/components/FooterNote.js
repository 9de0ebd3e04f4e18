import { Text } from './Text';

/** The line below a footer's button. Its font scale is capped to leave room for the content. */
export function FooterNote({ children }) {
  return (
    <Text variant="caption" textAlign="center" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}
