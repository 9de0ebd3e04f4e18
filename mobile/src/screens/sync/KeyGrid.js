import { View } from 'react-native';

import { Center, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { splitKeyIntoGroups } from '../../domain/sync/syncKey';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const renderCharacters = (group) => (
  <Text
    variant="bodyStrong"
    color="$onHero"
    fontSize={20}
    lineHeight={28}
    letterSpacing={2.5}
    maxFontSizeMultiplier={1.3}
  >
    {group}
  </Text>
);

/** The key's groups on a `HeroCard`. Both callbacks receive a group and its index. */
export function KeyGrid({ syncKey, getLabel, renderGroup = renderCharacters }) {
  const flexBasis = useIsCompactLayout() ? '40%' : '28%';
  return (
    <Row flexWrap="wrap" gap="$sm">
      {splitKeyIntoGroups(syncKey).map((group, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={getLabel?.(group, index)}
          style={{ flexBasis, flexGrow: 1 }}
        >
          <Center minHeight="$button" borderRadius="$input" backgroundColor="$heroInset">
            {renderGroup(group, index)}
          </Center>
        </View>
      ))}
    </Row>
  );
}
