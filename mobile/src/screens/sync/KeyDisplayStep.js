import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { KeyGrid } from './KeyGrid';
import { SyncHeader } from './SyncHeader';
import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { Headline } from '../../components/Headline';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { buildSyncKeyHtml } from '../../domain/sync/buildSyncKeyHtml';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function SyncKeyCard({ syncKey, onCopy }) {
  const { t, i18n } = useTranslation();
  const { adapters, sync } = useServices();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompactLayout();

  const printMutation = useMutationWithErrorToast(async () => {
    const fingerprint = await sync.computeFingerprint(syncKey);
    const date = formatDate(new Date());
    await adapters.printer.printHtml(
      buildSyncKeyHtml({ syncKey, fingerprint, date, language: i18n.language, t }),
    );
  });
  // The spaces make a screen reader spell the group.
  const getLabel = (group, index) =>
    t('sync.key.group', { number: index + 1, characters: [...group].join(' ') });

  return (
    <HeroCard gap="$lg">
      <KeyGrid syncKey={syncKey} getLabel={getLabel} />
      <Row flexWrap="wrap" gap="$sm">
        <Button
          variant="hero"
          icon={isCompact ? undefined : Printer}
          label={t('sync.key.print')}
          isBusy={printMutation.isPending}
          onPress={() => printMutation.mutate()}
        />
        {onCopy && (
          <Button
            variant="heroMuted"
            icon={isCompact ? undefined : Copy}
            label={t('sync.key.copy')}
            onPress={onCopy}
          />
        )}
      </Row>
    </HeroCard>
  );
}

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
