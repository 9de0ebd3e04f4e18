import { PHOTO_PROFILES } from '../../../constants/attachmentLimits';
import { MAX_ATTACHMENT_COUNT } from '../../../domain/record/fieldSchemas';
import { useAttachmentPicker } from '../../../hooks/useAttachmentPicker';
import { AppError } from '../../../utils/AppError';

/** A picker that appends to the form's `attachments`. X-rays keep their resolution. */
export function useEntryAttachmentPicker(form, { route, section }) {
  function addAttachment(attachment) {
    const attachments = [...form.getFieldValue('attachments'), attachment];
    if (attachments.length > MAX_ATTACHMENT_COUNT) {
      throw new AppError(
        'too_many_attachments',
        `attachmentCount=${attachments.length} exceeds MAX_ATTACHMENT_COUNT=${MAX_ATTACHMENT_COUNT}`,
        { values: { maximum: MAX_ATTACHMENT_COUNT } },
      );
    }
    form.setFieldValue('attachments', attachments);
  }

  return useAttachmentPicker({
    purpose: route.name,
    photoProfile: section === 'xray' ? PHOTO_PROFILES.fullResolution : PHOTO_PROFILES.document,
    photoLimit: MAX_ATTACHMENT_COUNT,
    onAttachment: addAttachment,
  });
}
