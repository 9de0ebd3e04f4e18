import { useTranslation } from 'react-i18next';

import { ActiveSwitchCard } from './ActiveSwitchCard';
import { DeleteReminderButton } from './DeleteReminderButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Headline } from '../../components/Headline';
import { ConflictNotice } from '../../components/record/ConflictNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** The screen layout for the fields of an `editor` from `useReminderEditor`. */
export function ReminderEditorFrame({ editor, headlineProps, footerNotice, children }) {
  const { t } = useTranslation();
  const { form, reminder, saveMutation, closeEditor } = editor;
  return (
    <Screen
      header={
        <ScreenHeader
          navigationType="close"
          actions={reminder && <DeleteReminderButton reminder={reminder} onDeleted={closeEditor} />}
        />
      }
      footer={
        <form.AppForm>
          {footerNotice}
          <ErrorNotice error={saveMutation.error} />
          <form.SubmitButton label={t('common.save')} isBusy={saveMutation.isPending} />
        </form.AppForm>
      }
    >
      <Headline {...headlineProps} />
      <ConflictNotice entry={reminder} />
      {children}
      <form.AppField name="isActive">
        {(field) => <ActiveSwitchCard isActive={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </Screen>
  );
}
