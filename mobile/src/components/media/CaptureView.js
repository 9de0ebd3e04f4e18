import { Camera } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Viewfinder } from './Viewfinder';
import { usePermission } from '../../hooks/usePermission';
import { Center, Column } from '../layout';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenHeader } from '../ScreenHeader';
import { Spinner } from '../Spinner';
import { AttachmentFailures } from './AttachmentFailures';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { EmptyView } from '../EmptyView';
import { Screen } from '../Screen';

export const CAMERA_PERMISSION = {
  name: 'camera',
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
};

/** The other ways to add a page. `reason` is 'cameraDenied' or 'cameraUnavailable'. */
function CameraFallback({ reason, title, picker, doneLabel, onDone, onAttached, onClose }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;

  async function attachFiles(pickFiles) {
    if (await pickFiles()) onAttached();
  }

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={title} onNavigate={onClose} />}
      footer={onDone && <Button label={doneLabel} onPress={onDone} />}
    >
      <AttachmentFailures failures={picker.failures} />
      <EmptyView
        icon={CameraOff}
        tone="warning"
        title={t(`media.${reason}.title`)}
        message={t(`media.${reason}.message`)}
      >
        <Column gap={10}>
          <Button
            variant={onDone ? 'outline' : 'primary'}
            icon={Paperclip}
            label={t('media.attachPdf')}
            isBusy={picker.isBusy}
            onPress={() => attachFiles(picker.pickPdfs)}
          />
          <Button
            variant="outline"
            icon={ImageIcon}
            label={t('media.choosePhotos')}
            onPress={() => attachFiles(picker.pickPhotos)}
          />
          <Button
            variant="link"
            label={t('common.openSettings')}
            onPress={systemSettings.openAppSettings}
          />
        </Column>
      </EmptyView>
    </Screen>
  );
}

/**
 * A whole screen that photographs pages. `picker` comes from `useAttachmentPicker`, `attachments`
 * are the pages so far, and `isFull` disables the shutter.
 */
export function CaptureView({
  title,
  picker,
  attachments,
  isFull = false,
  doneLabel,
  onDone,
  onClose,
}) {
  const { permission, request } = usePermission(CAMERA_PERMISSION);
  const [hasMountError, setHasMountError] = useState(false);
  const shouldRequest = permission?.granted === false && permission.canAskAgain && request.isIdle;
  const requestPermission = request.mutate;

  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);

  if (!permission || shouldRequest || request.isPending) {
    return (
      <ScreenFrame
        header={<ScreenHeader navigationType="close" title={title} onNavigate={onClose} />}
      >
        <Center flex={1}>
          <Spinner />
        </Center>
      </ScreenFrame>
    );
  }

  const sharedProps = {
    title,
    picker,
    doneLabel,
    onClose,
    onDone: attachments.length > 0 ? onDone : undefined,
  };
  if (!permission.granted || hasMountError) {
    return (
      <CameraFallback
        {...sharedProps}
        reason={permission.granted ? 'cameraUnavailable' : 'cameraDenied'}
        onAttached={onDone}
      />
    );
  }
  return (
    <Viewfinder
      {...sharedProps}
      attachments={attachments}
      isFull={isFull}
      onMountError={() => setHasMountError(true)}
    />
  );
}
