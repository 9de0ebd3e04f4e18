import { KeyGrid } from './KeyGrid';
import { HeroCard } from '../../components/HeroCard';
import { Center, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { KEY_GROUP_LENGTH } from '../../utils/syncKey';

function KeyPosition({ character }) {
  if (character === undefined) {
    return <Center width={7} height={7} borderRadius="$round" backgroundColor="$onHeroMuted" />;
  }
  return (
    <Center width={26} height={34} borderRadius="$page" backgroundColor="$onHero">
      <Text variant="bodyStrong" color="$heroEnd" fontSize={18} maxFontSizeMultiplier={1.2}>
        {character.toUpperCase() || '?'}
      </Text>
    </Center>
  );
}

/** Shows where in the key the typed `characters` belong. The inputs' labels say the same. */
export function MaskedKeyCard({ syncKey, indices, characters }) {
  const renderGroup = (group, groupIndex) => (
    <Row gap="$sm">
      {Array.from(group, (_, offset) => (
        <KeyPosition
          key={offset}
          character={characters[indices.indexOf(groupIndex * KEY_GROUP_LENGTH + offset)]}
        />
      ))}
    </Row>
  );
  return (
    <HeroCard aria-hidden>
      <KeyGrid syncKey={syncKey} renderGroup={renderGroup} />
    </HeroCard>
  );
}
