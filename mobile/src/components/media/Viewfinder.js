import { useIsFocused } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentFailures } from './AttachmentFailures';
import { FileThumbnail } from './FileThumbnail';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLock } from '../../hooks/useLock';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Center, Column, Overlay, Row } from '../layout';
import { ScreenHeader } from '../ScreenHeader';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// Larger text would take the camera's room.
const MAX_FONT_SCALE = 1.2;
const SHUTTER_RING_WIDTH = 7;
const CORNERS = [
  { top: 0, left: 0, rotate: '0deg' },
  { top: 0, right: 0, rotate: '90deg' },
  { bottom: 0, right: 0, rotate: '180deg' },
  { bottom: 0, left: 0, rotate: '270deg' },
];
const VISIBLE_THUMBNAIL_COUNT = 5;

function Shutter({ size, isBusy, ...props }) {
  const { t } = useTranslation();
  const innerSize = size - 2 * SHUTTER_RING_WIDTH;
  return (
    <Touchable label={t('media.shutter')} {...props}>
      <Center
        width={size}
        height={size}
        borderRadius="$round"
        borderWidth={3}
        borderColor="$paperWhite"
      >
        <Center
          width={innerSize}
          height={innerSize}
          borderRadius="$round"
          backgroundColor="$paperWhite"
        >
          {isBusy && <Spinner color="$heroEnd" />}
        </Center>
      </Center>
    </Touchable>
  );
}

function CaptureControls({ picker, isShutterDisabled, doneLabel, onShutter, onDone }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="$sm" paddingHorizontal={isCompact ? '$sm' : '$lg'} paddingVertical="$md">
      <Row flex={1} gap="$sm">
        <IconButton
          variant="muted"
          icon={ImageIcon}
          label={t('media.choosePhotos')}
          onPress={picker.pickPhotos}
        />
        <IconButton
          variant="muted"
          icon={Paperclip}
          label={t('media.attachPdf')}
          onPress={picker.pickPdfs}
        />
      </Row>
      <Shutter
        size={isCompact ? 68 : 80}
        isBusy={picker.isBusy}
        isDisabled={isShutterDisabled || picker.isBusy}
        onPress={onShutter}
      />
      <Row flex={1} justifyContent="flex-end">
        {onDone && (
          <Button
            variant="hero"
            label={doneLabel}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isDisabled={picker.isBusy}
            style={{ flexShrink: 1 }}
            onPress={onDone}
          />
        )}
      </Row>
    </Row>
  );
}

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
          <Text
            variant="caption"
            color="$text"
            textAlign="center"
            paddingHorizontal="$screen"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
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
