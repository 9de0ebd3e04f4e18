import { useSelector } from '@tanstack/react-form';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useFormContext } from '../../../components/form/formContext';
import { Overlay } from '../../../components/layout';
import { CaptureView } from '../../../components/media/CaptureView';
import { MAX_ATTACHMENT_COUNT } from '../../../utils/record/schemas';

/** Covers the editor, which keeps its input and scroll position. */
export function EditorCamera({ title, picker, onClose }) {
  const { t } = useTranslation();
  const attachments = useSelector(useFormContext().store, (state) => state.values.attachments);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Overlay>
      <CaptureView
        title={title}
        picker={picker}
        attachments={attachments}
        isFull={attachments.length >= MAX_ATTACHMENT_COUNT}
        doneLabel={t('common.done')}
        onDone={onClose}
        onClose={onClose}
      />
    </Overlay>
  );
}
