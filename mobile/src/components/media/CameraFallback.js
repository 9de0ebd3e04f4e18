import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { AttachmentFailures } from './AttachmentFailures';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { EmptyView } from '../EmptyView';
import { Column } from '../layout';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The other ways to add a page. `reason` is 'cameraDenied' or 'cameraUnavailable'. */
export function CameraFallback({ reason, title, picker, doneLabel, onDone, onAttached, onClose }) {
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
