import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { useFieldError } from '../../../components/form/useFieldError';
import { Column } from '../../../components/layout';
import { AttachmentFailures } from '../../../components/media/AttachmentFailures';
import { AttachmentSourceSheet } from '../../../components/media/AttachmentSourceSheet';
import { KINDS } from '../../../domain/record/kinds';
import { getSectionKind } from '../../../domain/record/sections';
import { AttachmentList } from '../AttachmentList';

export function AttachmentsField({ section, title, picker, onOpenCamera }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const error = useFieldError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attachments = field.state.value;
  const isRequired = !KINDS[getSectionKind(section)].schema.shape.attachments.safeParse([]).success;
  return (
    <FieldFrame
      label={t(isRequired ? 'record.fields.attachments' : 'record.optionalFields.attachments')}
      hint={t(`record.sections.${section}.attachmentHint`)}
      error={error}
    >
      <Column gap="$sm">
        {attachments.length > 0 && (
          <AttachmentList
            attachments={attachments}
            title={title}
            onRemove={({ id }) =>
              field.handleChange(attachments.filter((other) => other.id !== id))
            }
          />
        )}
        <AttachmentFailures failures={picker.failures} />
        <Button
          variant="outline"
          icon={Paperclip}
          label={t('record.attachments.add')}
          isBusy={picker.isBusy}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      <AttachmentSourceSheet
        isOpen={isSheetOpen}
        title={t('record.attachments.add')}
        picker={picker}
        onOpenCamera={onOpenCamera}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
}
