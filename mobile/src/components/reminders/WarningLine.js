import { Text } from '../Text';

/** Continues a row's caption with a warning on a line of its own. */
export function WarningLine({ text }) {
  return text ? <Text variant="captionStrong" color="$warning">{`\n${text}`}</Text> : null;
}
