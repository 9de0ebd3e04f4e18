import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../ActionSheet';

/** Offers the camera, the photo library and PDFs. `picker` comes from `useAttachmentPicker`. */
export function AttachmentSourceSheet({ picker, onOpenCamera, ...props }) {
  const { t } = useTranslation();
  const actions = [
    { icon: Camera, title: t('media.takePhoto'), onPress: onOpenCamera },
    { icon: ImageIcon, title: t('media.choosePhotos'), onPress: picker.pickPhotos },
    { icon: Paperclip, title: t('media.attachPdf'), onPress: picker.pickPdfs },
  ];
  return <ActionSheet actions={actions} {...props} />;
}
