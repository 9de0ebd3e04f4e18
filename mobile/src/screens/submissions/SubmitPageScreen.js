import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { FileViewer } from '../../components/media/FileViewer';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatPageRange, getFileLabel } from '../../components/submissions/submissionLabels';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { usePageRemoval, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

function ToolbarButton({ icon, label, color = '$text', ...props }) {
  return (
    <Touchable label={label} style={styles.toolbarButton} {...props}>
      <Icon icon={icon} color={color} size={22} />
      <Text variant="small" color={color} textAlign="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One page of the draft at full size, to check, rotate, move or remove it. */
export function SubmitPageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { submissionDraft } = useServices();
  const { files, pageCount } = useSubmissionDraft();
  const { index } = route.params;
  const file = files[index];
  const rotation = useMutationWithErrorToast(submissionDraft.rotateFile);
  const removal = usePageRemoval();
  const move = useMutationWithErrorToast(
    (toIndex) => submissionDraft.moveFile({ fileId: file.id, toIndex }),
    {
      onSuccess: (_result, toIndex) => navigation.setParams({ index: toIndex }),
    },
  );
  const title =
    file && t('media.pageOfCount', { pageNumber: formatPageRange(files, index), pageCount });
  useAnnouncement(title);

  // The last page was removed, and the screen is closing.
  if (!file) return null;

  const label = getFileLabel(files, index, t);
  const isBusy = rotation.isPending || move.isPending;
  const removePage = () =>
    removal.mutate({ file, label }, { onSuccess: (isRemoved) => isRemoved && navigation.goBack() });

  const toolbar = (
    <Row alignItems="flex-start">
      <ToolbarButton
        icon={ArrowLeft}
        label={t('submissions.page.moveEarlier')}
        isDisabled={isBusy || index === 0}
        onPress={() => move.mutate(index - 1)}
      />
      <ToolbarButton
        icon={ArrowRight}
        label={t('submissions.page.moveLater')}
        isDisabled={isBusy || index === files.length - 1}
        onPress={() => move.mutate(index + 1)}
      />
      {file.mediaType !== MEDIA_TYPES.pdf && (
        <ToolbarButton
          icon={RotateCw}
          label={t('submissions.page.rotate')}
          isDisabled={isBusy}
          onPress={() => rotation.mutate(file)}
        />
      )}
      <ToolbarButton
        icon={Trash}
        color="$danger"
        label={t('submissions.page.remove')}
        isDisabled={isBusy}
        onPress={removePage}
      />
    </Row>
  );

  return (
    <ScreenFrame header={<ScreenHeader navigationType="close" title={title} />} footer={toolbar}>
      {file.name ? (
        <Text variant="caption" textAlign="center" paddingHorizontal="$screen" paddingBottom="$sm">
          {file.name}
        </Text>
      ) : null}
      <FileViewer file={file} label={label} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbarButton: { flex: 1, alignItems: 'center', gap: 4, minHeight: 44 },
});
