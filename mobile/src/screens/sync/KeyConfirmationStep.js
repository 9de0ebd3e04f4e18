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
  findConfirmationError,
} from '../../domain/sync/syncKey';

function MaskedCharacter({ character }) {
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

/** Shows `characters` at their `indices` in the key. The input labels give screen readers the same. */
function MaskedKeyCard({ syncKey, indices, characters }) {
  const renderGroup = (group, groupIndex) => (
    <Row gap="$sm">
      {Array.from(group, (_, offset) => (
        <MaskedCharacter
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

export function KeyConfirmationStep({ syncKey, setupMutation, onBack }) {
  const { t } = useTranslation();
  const [indices] = useState(chooseConfirmationIndices);
  const [characters, setCharacters] = useState(() => indices.map(() => ''));
  const [errorCode, setErrorCode] = useState(null);

  function changeCharacter(changedIndex, newCharacter) {
    setErrorCode(null);
    setCharacters((current) =>
      current.map((character, index) => (index === changedIndex ? newCharacter : character)),
    );
  }

  function confirmKey() {
    const confirmationError = findConfirmationError({ syncKey, indices, characters });
    Keyboard.dismiss();
    setErrorCode(confirmationError);
    if (!confirmationError && !setupMutation.isPending) setupMutation.mutate();
  }

  return (
    <Screen
      header={<SyncHeader step={3} onNavigate={onBack} />}
      footer={
        <>
          <Button
            label={t('sync.confirmation.submit')}
            isBusy={setupMutation.isPending}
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
        error={errorCode && t(`sync.confirmation.${errorCode}`)}
      >
        <KeyCharacterInputs
          indices={indices}
          characters={characters}
          isInvalid={errorCode !== null}
          onChange={changeCharacter}
          onSubmit={confirmKey}
        />
      </FieldFrame>
      <ErrorNotice error={setupMutation.error} />
      <MaskedKeyCard syncKey={syncKey} indices={indices} characters={characters} />
    </Screen>
  );
}
