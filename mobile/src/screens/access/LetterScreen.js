import Mailbox from 'lucide-react-native/icons/mailbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedScreen } from './IllustratedScreen';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useFormatters } from '../../hooks/useFormatters';

function MissingLetterSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { newLetterAction, supportAction } = useRecoveryActions();

  function runAction({ onPress }) {
    onClose();
    onPress();
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('auth.letter.missing')} onClose={onClose}>
      <Text color="$textMuted" marginBottom="$sm">
        {t('auth.letter.missingMessage')}
      </Text>
      <Button label={newLetterAction.label} onPress={() => runAction(newLetterAction)} />
      <Button variant="link" label={supportAction.label} onPress={() => runAction(supportAction)} />
    </BottomSheet>
  );
}

export function LetterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isNewLetter, letterQueuedAt } = route.params;

  const steps = [
    {
      title: t('auth.letter.contractFound'),
      subtitle: isNewLetter ? t('auth.letter.justNow') : formatDateTime(letterQueuedAt),
      state: 'completed',
    },
    {
      title: t('auth.letter.inTransit'),
      subtitle: t('auth.letter.inTransitHint'),
      state: 'pending',
    },
    {
      title: t('auth.letter.activation'),
      subtitle: t('auth.letter.activationHint'),
      state: 'pending',
    },
  ];

  return (
    <IllustratedScreen
      icon={Mailbox}
      header={<ScreenHeader navigationType="close" />}
      footer={
        <>
          <Button
            label={t('auth.letter.activate')}
            onPress={() => navigation.navigate('Activate')}
          />
          <Button
            variant="link"
            label={t('auth.letter.missing')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <Headline
        isCentered
        title={t('auth.letter.title')}
        accent={t('auth.letter.titleAccent')}
        subtitle={isNewLetter ? undefined : t('auth.letter.alreadyRequested')}
      />
      <Card>
        <Timeline steps={steps} />
      </Card>
      <MissingLetterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </IllustratedScreen>
  );
}
