import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Headline } from '../../../components/Headline';
import { IconButton } from '../../../components/IconButton';
import { ConflictNotice } from '../../../components/record/ConflictNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { describeAlternatives } from '../../../domain/record/alternatives';
import { KINDS } from '../../../domain/record/kinds';
import { getSection } from '../../../domain/record/sections';
import { usePersonName } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { AttachmentList } from '../AttachmentList';
import { DeleteEntryButton } from '../DeleteEntryButton';

/**
 * What the detail screens of all kinds share. `headline` overrides props of the `Headline`, and
 * `heading` replaces it.
 */
export function EntryFrame({ entry, headline, heading, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openEditor } = useRecordNavigation();
  const { personId, attachments } = entry.value;
  const personName = usePersonName(personId);
  const sectionLabel = t(`record.sections.${getSection(entry)}.one`);
  const title = describeAlternatives(entry, KINDS[entry.kind].getName, t) || sectionLabel;
  const editButton = (
    <IconButton icon={Pencil} label={t('common.edit')} onPress={() => openEditor(entry)} />
  );
  return (
    <Screen header={<ScreenHeader title={personName} actions={editButton} />} footer={footer}>
      {heading ?? <Headline overline={sectionLabel} title={title} {...headline} />}
      <ConflictNotice entry={entry} />
      {children}
      {attachments.length > 0 && (
        <Section title={t('record.fields.attachments')}>
          <AttachmentList attachments={attachments} title={title} />
        </Section>
      )}
      <DeleteEntryButton entry={entry} onDeleted={navigation.goBack} />
    </Screen>
  );
}
