import { Center } from './layout';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** A count on its parent's top right corner. The parent's label must state the count too. */
export function CountBadge({ count, ...props }) {
  if (!count) return null;
  return (
    <Center
      aria-hidden
      position="absolute"
      top={-6}
      right={-8}
      minWidth={20}
      height={20}
      paddingHorizontal={5}
      borderRadius="$round"
      backgroundColor="$accent"
      {...props}
    >
      <Text variant="small" fontFamily="$bodyBold" color="$onAccent" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </Center>
  );
}
