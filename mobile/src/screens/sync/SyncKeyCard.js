import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { KeyGrid } from './KeyGrid';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/layout';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { buildSyncKeyHtml } from '../../utils/buildSyncKeyHtml';

export function SyncKeyCard({ syncKey, onCopy }) {
  const { t, i18n } = useTranslation();
  const { adapters, sync } = useServices();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompactLayout();

  const printing = useAction(async () => {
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
          isBusy={printing.isPending}
          onPress={() => printing.mutate()}
        />
        <Button
          variant="heroMuted"
          icon={isCompact ? undefined : Copy}
          label={t('sync.key.copy')}
          onPress={onCopy}
        />
      </Row>
    </HeroCard>
  );
}
