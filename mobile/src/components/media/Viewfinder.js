import { useIsFocused } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentFailures } from './AttachmentFailures';
import { CaptureControls } from './CaptureControls';
import { FileThumbnail } from './FileThumbnail';
import { useLock } from '../../hooks/useLock';
import { IconButton } from '../IconButton';
import { Column, Overlay, Row } from '../layout';
import { ScreenHeader } from '../ScreenHeader';
import { Text } from '../Text';

const CORNERS = [
  { top: 0, left: 0, rotate: '0deg' },
  { top: 0, right: 0, rotate: '90deg' },
  { bottom: 0, right: 0, rotate: '180deg' },
  { bottom: 0, left: 0, rotate: '270deg' },
];
const VISIBLE_THUMBNAIL_COUNT = 5;

/** Four corner marks that fill their parent. */
function EdgeGuide() {
  return (
    <Overlay aria-hidden pointerEvents="none">
      {CORNERS.map((corner) => (
        <Column
          key={corner.rotate}
          position="absolute"
          width={38}
          height={38}
          borderTopWidth={3}
          borderLeftWidth={3}
          borderTopLeftRadius="$button"
          borderColor="$brand"
          {...corner}
        />
      ))}
    </Overlay>
  );
}

function LiveCamera({ onReadyChange, ...props }) {
  useEffect(() => () => onReadyChange(false), [onReadyChange]);
  return (
    <>
      <StatusBar style="light" />
      <CameraView
        facing="back"
        responsiveOrientationWhenOrientationLocked
        style={StyleSheet.absoluteFill}
        onCameraReady={() => onReadyChange(true)}
        {...props}
      />
    </>
  );
}

export function Viewfinder({
  title,
  picker,
  attachments,
  isFull,
  doneLabel,
  onDone,
  onClose,
  onMountError,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isUnlocked = useLock().status === 'unlocked';
  const [camera, setCamera] = useState(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  function takePhoto() {
    impactAsync();
    picker.takePhoto(camera);
  }

  const flashButton = (
    <IconButton
      role="switch"
      aria-checked={isFlashOn}
      icon={isFlashOn ? Zap : ZapOff}
      label={t('media.flash')}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );

  return (
    <Theme name="dark">
      <Column
        flex={1}
        paddingTop={insets.top}
        paddingBottom={insets.bottom}
        backgroundColor="$background"
      >
        <ScreenHeader
          navigationType="close"
          title={title}
          actions={flashButton}
          onNavigate={onClose}
        />
        {/* A full-screen preview would crop the sensor, so the page would fill little of the photo. */}
        <Column flex={1}>
          {isFocused && isUnlocked && (
            <LiveCamera
              ref={setCamera}
              flash={isFlashOn ? 'on' : 'off'}
              onReadyChange={setIsCameraReady}
              onMountError={onMountError}
            />
          )}
          <Column flex={1} margin="$lg" padding="$md" gap="$sm" overflow="hidden">
            <EdgeGuide />
            <AttachmentFailures failures={picker.failures} />
          </Column>
        </Column>
        <Column gap="$sm" paddingTop="$md">
          <Text variant="caption" color="$text" textAlign="center" paddingHorizontal="$screen">
            {t('media.edgeGuideHint')}
          </Text>
          <Row gap="$sm" height={62} paddingHorizontal="$screen">
            {attachments.slice(-VISIBLE_THUMBNAIL_COUNT).map((attachment) => (
              <FileThumbnail key={attachment.id} file={attachment} width={44} />
            ))}
          </Row>
          <CaptureControls
            picker={picker}
            isShutterDisabled={!isCameraReady || isFull}
            doneLabel={doneLabel}
            onShutter={takePhoto}
            onDone={onDone}
          />
        </Column>
      </Column>
    </Theme>
  );
}
