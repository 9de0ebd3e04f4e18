import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileLabel } from './presentation';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** The share sheet takes one file, so the user first chooses among several. */
export function SubmissionShareButton({ files, shareName }) {
  const { t } = useTranslation();
  const { media } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const share = useAction((index) => media.shareFile(files[index], `${shareName}-${index + 1}`));
  const actions = files.map((_file, index) => ({
    icon: FileText,
    title: getFileLabel(files, index, t),
    onPress: () => share.mutate(index),
  }));
  return (
    <>
      <IconButton
        icon={Share}
        label={t('media.share')}
        isBusy={share.isPending}
        onPress={() => (files.length > 1 ? setIsSheetOpen(true) : share.mutate(0))}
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
