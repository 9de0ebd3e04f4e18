import { Column } from './layout';
import { Text } from './Text';

/** A labelled value in a `CardList`. */
export function DetailRow({ label, value }) {
  return (
    <Column paddingVertical={10}>
      <Text variant="caption">{label}</Text>
      <Text userSelect="text">{value}</Text>
    </Column>
  );
}
