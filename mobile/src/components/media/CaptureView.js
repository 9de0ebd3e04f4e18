import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

import { CameraFallback } from './CameraFallback';
import { Viewfinder } from './Viewfinder';
import { usePermission } from '../../hooks/usePermission';
import { Center } from '../layout';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenHeader } from '../ScreenHeader';
import { Spinner } from '../Spinner';

export const CAMERA_PERMISSION = {
  name: 'camera',
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
};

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
