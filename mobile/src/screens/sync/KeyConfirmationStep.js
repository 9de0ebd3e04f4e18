import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { KeyCharacterInputs } from './KeyCharacterInputs';
import { MaskedKeyCard } from './MaskedKeyCard';
import { SyncHeader } from './SyncHeader';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FooterNote } from '../../components/FooterNote';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { chooseConfirmationIndices, normalizeSyncKey } from '../../utils/syncKey';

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
