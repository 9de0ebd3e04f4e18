import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '../../components/form/useSchemaForm';
import { appointmentFormSchema } from '../../domain/record/reminderSchemas';
import { useEntry } from '../../hooks/record/useRecord';
import { showToast } from '../../hooks/toasts';
import { useFormGuard } from '../../hooks/useFormGuard';
import { useNotificationRequest } from '../../hooks/useNotificationRequest';
import { useServices } from '../../hooks/useServices';

/** The form for the appointment `reminderId`, or for a new one with `type` and `defaultValues`. */
export function useAppointmentEditor({ reminderId, type, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adapters, reminders } = useServices();
  const permissionRequest = useNotificationRequest();
  const reminder = useEntry('reminder', reminderId);
  // With a fixed id, a second tap on Save creates no second reminder.
  const [openedReminder, setOpenedReminder] = useState(
    () => reminder ?? { id: adapters.crypto.createUuid(), value: { ...defaultValues, type } },
  );

  const saveMutation = useMutation({
    async mutationFn(fields) {
      const value = { ...fields, type: openedReminder.value.type };
      await reminders.saveReminder({ ...openedReminder, value });
      if (value.isActive) permissionRequest.mutate();
      showToast({ title: t('reminders.editor.saved') });
      closeEditor();
    },
  });
  const form = useSchemaForm({
    schema: appointmentFormSchema,
    defaultValues: openedReminder.value,
    onSubmit: saveMutation.mutate,
  });
  const isTouched = useSelector(form.store, (state) => state.isTouched);
  const disableGuard = useFormGuard(form);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  // An untouched form adopts a merged value. Saving a touched one keeps both versions as a conflict.
  if (reminder && reminder !== openedReminder && !isTouched) setOpenedReminder(reminder);

  return { form, openedReminder, reminder, saveMutation, closeEditor };
}
