import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentThumbnail } from './AttachmentThumbnail';
import { KINDS } from '../../domain/record/kinds';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

function VersionCard({ version, details, isBusy, onChoose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { attachments = [] } = version.value;
  const title = t('record.conflict.savedAt', { time: formatDateTime(version.savedAt) });
  return (
    <Card role="group" aria-label={title} gap="$md">
      <Text variant="overline">{title}</Text>
      {details.map(({ label, text }, index) => (
        <Column key={index}>
          <Text variant="caption">{label}</Text>
          <Text variant="bodyStrong">{text || t('record.notSpecified')}</Text>
        </Column>
      ))}
      {attachments.length > 0 && (
        <Row flexWrap="wrap" gap="$sm">
          {attachments.map((attachment) => (
            <AttachmentThumbnail key={attachment.id} attachment={attachment} width={48} />
          ))}
        </Row>
      )}
      <Button
        variant="outline"
        label={t('record.conflict.keep')}
        isBusy={isBusy}
        onPress={onChoose}
      />
    </Card>
  );
}

function ConflictSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { record } = useServices();
  const resolution = useMutationWithErrorToast(
    (optionIndex) => record.resolveConflict(entry, [optionIndex]),
    {
      onSuccess: onClose,
    },
  );
  const context = useTextContext();
  const versions = entry.disputes[0].options;
  const detailLists = versions.map((version) =>
    KINDS[entry.kind].describeFields(version.value, context),
  );
  const isDifferent = ({ label, text }) =>
    !detailLists.every((details) =>
      details.some((other) => other.label === label && other.text === text),
    );
  return (
    <BottomSheet isOpen title={t('record.conflict.question')} onClose={onClose}>
      <Text color="$textMuted">{t('record.conflict.explanation')}</Text>
      {versions.map((version, index) => (
        <VersionCard
          key={index}
          version={version}
          details={detailLists[index].filter(isDifferent)}
          isBusy={resolution.isPending}
          onChoose={() => resolution.mutate(index)}
        />
      ))}
    </BottomSheet>
  );
}

/** Asks the user to choose among the concurrent versions of `entry`, if it has any. */
export function ConflictNotice({ entry }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  if (!entry?.isConflicted) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={Split}
        title={t('record.conflict.title')}
        message={t('record.conflict.message')}
        actions={[{ label: t('record.conflict.compare'), onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && <ConflictSheet entry={entry} onClose={closeSheet} />}
    </>
  );
}
