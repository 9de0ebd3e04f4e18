import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTile } from './PageTile';
import { ActionSheet } from '../../components/ActionSheet';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { AttachmentThumbnail } from '../../components/record/AttachmentThumbnail';
import { Section } from '../../components/Section';
import { getFileLabel } from '../../components/submissions/submissionLabels';
import { MissingFileRow } from '../../components/sync/MissingFileRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRecordStore } from '../../hooks/record/useRecord';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

const getShareName = ({ reference }) => reference ?? 'Tilia';

/** The pages of a kept invoice can still be on their way from another phone. */
export function usePages(row) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingFileIds = useRecordStore((state) => state.missingFileIds);
  const pages = row.files.map((file, index) => ({
    file,
    label: getFileLabel(row.files, index, t),
  }));
  const availablePages = pages.filter(({ file }) => !missingFileIds.has(file.id));
  return {
    availablePages,
    missingPages: pages.filter((page) => !availablePages.includes(page)),
    openPage: (initialIndex) =>
      navigation.navigate('Viewer', {
        files: availablePages.map(({ file }) => file),
        initialIndex,
        title: t(`submissions.types.${row.type}`),
        shareName: getShareName(row),
      }),
  };
}

/** The share sheet takes one file, so the user first chooses among several. */
export function PageShareButton({ row }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const { availablePages } = usePages(row);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useMutationWithErrorToast((index) =>
    media.shareFile(availablePages[index].file, `${getShareName(row)}-${index + 1}`),
  );
  if (availablePages.length === 0) return null;

  const actions = availablePages.map(({ label }, index) => ({
    icon: FileText,
    title: label,
    onPress: () => share.mutate(index),
  }));
  return (
    <>
      <IconButton
        icon={Share}
        label={t('media.share')}
        isBusy={share.isPending}
        onPress={() => (actions.length > 1 ? setIsSheetOpen(true) : share.mutate(0))}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('media.share')}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The first page, beside the headline. */
export function CoverPage({ row }) {
  const { t } = useTranslation();
  const { availablePages, openPage } = usePages(row);
  if (availablePages.length === 0) return null;
  const [{ file, label }] = availablePages;
  return (
    <Touchable
      label={row.files.length > 1 ? t('invoices.pages.open') : label}
      onPress={() => openPage(0)}
    >
      <FileThumbnail file={file} width={56} />
    </Touchable>
  );
}

/** All pages, unless the cover already shows everything about them. */
export function PagesSection({ row }) {
  const { t } = useTranslation();
  const { availablePages, missingPages, openPage } = usePages(row);
  if (missingPages.length === 0 && availablePages.length <= 1) return null;
  return (
    <Section
      title={t('invoices.pages.title')}
      accessory={<Text variant="caption">{t('media.pageCount', { count: row.pageCount })}</Text>}
    >
      <Row alignItems="flex-start" flexWrap="wrap" gap={10}>
        {availablePages.map(({ file, label }, index) => (
          <PageTile
            key={index}
            file={file}
            width={80}
            label={label}
            onOpen={() => openPage(index)}
          />
        ))}
      </Row>
      {missingPages.length > 0 && (
        <CardList>
          {missingPages.map(({ file, label }) => (
            <MissingFileRow
              key={file.id}
              attachmentId={file.id}
              leading={<AttachmentThumbnail attachment={file} width={40} />}
              title={label}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
