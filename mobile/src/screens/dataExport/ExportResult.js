import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';

// The archive lists all of them.
const MAX_SHOWN_OMISSION_COUNT = 50;

function OmissionSection({ omissions, onRepeat }) {
  const { t } = useTranslation();
  const hiddenCount = omissions.length - MAX_SHOWN_OMISSION_COUNT;
  return (
    <Section title={t('dataExport.names.omissions')}>
      <CardList>
        {omissions.slice(0, MAX_SHOWN_OMISSION_COUNT).map(({ name, reason }) => (
          <ListRow
            key={`${reason}/${name}`}
            title={name.replace(/\//g, ' › ')}
            subtitle={t(`dataExport.reasons.${reason}`)}
          />
        ))}
      </CardList>
      {hiddenCount > 0 && (
        <Text variant="caption">{t('dataExport.omissions.more', { hiddenCount })}</Text>
      )}
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('dataExport.omissions.message', { name: t('dataExport.names.omissions') })}
        actions={[{ label: t('dataExport.omissions.repeat'), onPress: onRepeat }]}
      />
    </Section>
  );
}

/** The share sheet does not tell whether the file was saved, so the screen stays the same after it. */
export function ExportResult({ archive, isSharing, onShare, onRepeat }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { name, entryCount, byteCount, omissions } = archive;
  const textKey = omissions.length > 0 ? 'dataExport.incomplete' : 'dataExport.ready';
  useAnnouncement(`${t(`${textKey}.title`)} ${t(`${textKey}.titleAccent`)}`);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button icon={Share} label={t('dataExport.share')} isBusy={isSharing} onPress={onShare} />
      }
    >
      <TranslatedHeadline textKey={textKey} />
      <CardList>
        <ListRow
          icon={FileArchive}
          title={name}
          subtitle={t('dataExport.size', { entryCount, size: formatByteCount(byteCount) })}
        />
      </CardList>
      <Text variant="caption">{t('dataExport.retention')}</Text>
      {omissions.length > 0 && <OmissionSection omissions={omissions} onRepeat={onRepeat} />}
    </Screen>
  );
}
