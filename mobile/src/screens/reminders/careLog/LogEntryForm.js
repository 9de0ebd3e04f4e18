import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { isUnscheduled } from '../../../domain/reminders/careLog';
import { getCorrectionRange } from '../../../domain/reminders/logRange';
import { addTimeFields, getIntendedDate, toTimeFields } from '../../../domain/reminders/logTime';
import { usePersonName } from '../../../hooks/record/useRecord';
import { showToast } from '../../../hooks/toasts';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormGuard } from '../../../hooks/useFormGuard';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { getEarliestDate } from '../../../utils/calendar';

function DeleteButton({ entry, description, onDeleted }) {
  const { t } = useTranslation();
  const { careLog } = useServices();
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => careLog.deleteEntry(entry),
    successMessage: t(`careLog.${entry.kind}.deleted`),
    onDeleted,
  });
  const title = t(`careLog.${entry.kind}.deleteQuestion`);
  return (
    <IconButton
      icon={Trash}
      label={t('common.delete')}
      isBusy={isPending}
      onPress={() => confirmDeletion({ title, message: t('careLog.deleteMessage', description) })}
    />
  );
}

function TimeFields({ form, entry }) {
  const { t } = useTranslation();
  const today = useToday();
  const { firstDate, lastDate = today } = entry ? getCorrectionRange(entry.value) : {};
  const adjustDate = () =>
    form.setFieldValue('date', getIntendedDate(form.state.values, new Date()));
  return (
    <>
      <form.AppField name="time" listeners={{ onChange: adjustDate }}>
        {(field) => <field.TimeField label={t('careLog.fields.time')} />}
      </form.AppField>
      <form.AppField name="date">
        {(field) => (
          <field.DateField
            label={t('careLog.fields.date')}
            hint={entry && isUnscheduled(entry.value) && t('careLog.fields.dateHint')}
            minimumDate={firstDate}
            maximumDate={getEarliestDate([lastDate, today])}
          />
        )}
      </form.AppField>
    </>
  );
}

/**
 * The editor of a dose or a temperature. It adds the date and the time to `schema` and to the fields
 * of `children(form, { isSaving })`. `saveValues` receives the parsed values with their `instant`.
 * `entry` and its `entryText` are absent for a new one.
 */
export function LogEntryForm({
  kind,
  entry,
  entryText,
  personId,
  schema,
  initialValues,
  initialInstant,
  saveValues,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const [defaultValues] = useState({ ...initialValues, ...toTimeFields(initialInstant) });
  const saving = useMutation({
    mutationFn: (values) => saveValues(values),
    onSuccess() {
      showToast({ title: t(`careLog.${kind}.${entry ? 'corrected' : 'added'}`) });
      closeEditor();
    },
  });
  const form = useSchemaForm({
    schema: useMemo(() => addTimeFields(schema, initialInstant), [schema, initialInstant]),
    defaultValues,
    onSubmit: (values) =>
      entry && form.state.isDefaultValue ? closeEditor() : saving.mutate(values),
  });
  const disableGuard = useFormGuard(form);
  const isSaving = saving.isPending || saving.isSuccess;

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  const deleteButton = entry && (
    <DeleteButton
      entry={entry}
      description={{ text: entryText, time: formatDateTime(initialInstant) }}
      onDeleted={closeEditor}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          navigationType="close"
          title={usePersonName(personId)}
          actions={deleteButton}
        />
      }
      footer={
        <form.AppForm>
          <ErrorNotice error={saving.error} />
          <form.SubmitButton label={t('common.save')} isBusy={isSaving} />
        </form.AppForm>
      }
    >
      {children(form, { isSaving })}
      <TimeFields form={form} entry={entry} />
    </Screen>
  );
}
