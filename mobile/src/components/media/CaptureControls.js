import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Center, Row } from '../layout';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

const SHUTTER_RING_WIDTH = 7;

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

export function CaptureControls({ picker, isShutterDisabled, doneLabel, onShutter, onDone }) {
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
            isDisabled={picker.isBusy}
            style={{ flexShrink: 1 }}
            onPress={onDone}
          />
        )}
      </Row>
    </Row>
  );
}
