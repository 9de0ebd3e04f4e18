import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { SyncHeader } from './SyncHeader';
import { SyncKeyCard } from './SyncKeyCard';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

export function KeyDisplayStep({ syncKey, onCopy, onContinue }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<SyncHeader step={2} />}
      footer={
        <>
          <Button label={t('sync.key.continue')} isBusy={!syncKey} onPress={onContinue} />
          <FooterNote>{t('sync.key.nextStep')}</FooterNote>
        </>
      }
    >
      <Headline
        title={t('sync.key.title')}
        accent={t('sync.key.titleAccent')}
        subtitle={t('sync.key.subtitle')}
      />
      {syncKey ? (
        <SyncKeyCard syncKey={syncKey} onCopy={onCopy} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={212} borderRadius="$hero" />
        </Skeleton>
      )}
      <Notice
        tone="warning"
        icon={KeyRound}
        title={t('sync.key.warningTitle')}
        message={t('sync.key.warningMessage')}
      />
    </Screen>
  );
}
