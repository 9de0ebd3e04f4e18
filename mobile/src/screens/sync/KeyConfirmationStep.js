import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { KeyCharacterInputs } from './KeyCharacterInputs';
import { KeyGrid } from './KeyGrid';
import { SyncHeader } from './SyncHeader';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FooterNote } from '../../components/FooterNote';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Headline } from '../../components/Headline';
import { HeroCard } from '../../components/HeroCard';
import { Center, Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  KEY_GROUP_LENGTH,
  chooseConfirmationIndices,
  normalizeSyncKey,
} from '../../domain/sync/syncKey';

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
function MaskedKeyCard({ syncKey, indices, characters }) {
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

export function KeyConfirmationStep({ syncKey, activation, onBack }) {
  const { t } = useTranslation();
  const [indices] = useState(chooseConfirmationIndices);
  const [characters, setCharacters] = useState(() => indices.map(() => ''));
  const [errorName, setErrorName] = useState(null);

  function changeCharacter(changedIndex, newCharacter) {
    setErrorName(null);
    setCharacters((current) =>
      current.map((character, index) => (index === changedIndex ? newCharacter : character)),
    );
  }

  function confirmKey() {
    const expectedText = indices.map((index) => syncKey[index]).join('');
    Keyboard.dismiss();
    if (characters.includes('')) setErrorName('incomplete');
    else if (normalizeSyncKey(characters.join('')) !== expectedText) setErrorName('mismatch');
    else if (!activation.isPending) activation.mutate();
  }

  return (
    <Screen
      header={<SyncHeader step={3} onNavigate={onBack} />}
      footer={
        <>
          <Button
            label={t('sync.confirmation.submit')}
            isBusy={activation.isPending}
            onPress={confirmKey}
          />
          <FooterNote>{t('sync.confirmation.note')}</FooterNote>
        </>
      }
    >
      <Headline
        title={t('sync.confirmation.title')}
        accent={t('sync.confirmation.titleAccent')}
        subtitle={t('sync.confirmation.subtitle')}
      />
      <FieldFrame
        label={t('sync.confirmation.label')}
        error={errorName && t(`sync.confirmation.${errorName}`)}
      >
        <KeyCharacterInputs
          indices={indices}
          characters={characters}
          isInvalid={errorName !== null}
          onChange={changeCharacter}
          onSubmit={confirmKey}
        />
      </FieldFrame>
      <ErrorNotice error={activation.error} />
      <MaskedKeyCard syncKey={syncKey} indices={indices} characters={characters} />
    </Screen>
  );
}
