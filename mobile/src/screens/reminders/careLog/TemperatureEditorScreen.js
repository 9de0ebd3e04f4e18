import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { LogEntryForm } from './LogEntryForm';
import { useOpenedEntry } from './useOpenedEntry';
import { Headline } from '../../../components/Headline';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { Text } from '../../../components/Text';
import { temperatureInputSchema } from '../../../domain/reminders/temperatures';
import { useCareLabels } from '../../../hooks/reminders/useCareLog';
import { useServices } from '../../../hooks/useServices';

const formSchema = z.object({ celsius: temperatureInputSchema });

/** Route parameters: the `entryId` to correct, or the `personId` of a new temperature. */
export function TemperatureEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { careLog } = useServices();
  const labels = useCareLabels();
  const { entry, value } = useOpenedEntry('temperature', params.entryId);
  const [initialInstant] = useState(() => new Date(value?.measuredAt ?? Date.now()));
  if (params.entryId && !entry) return <UnavailableEntryScreen />;

  const { personId } = value ?? params;
  const saveValues = (values) =>
    entry
      ? careLog.correctTemperature(entry, values)
      : careLog.addTemperature({ ...values, personId });
  return (
    <LogEntryForm
      kind="temperature"
      entry={entry}
      entryText={entry && labels.formatCelsius(value.celsius)}
      personId={personId}
      schema={formSchema}
      initialValues={{ celsius: entry ? t('careLog.degrees', { celsius: value.celsius }) : '' }}
      initialInstant={initialInstant}
      saveValues={saveValues}
    >
      {(form) => (
        <>
          <Headline title={t(`careLog.temperature.${entry ? 'correct' : 'addLabel'}`)} />
          <form.AppField name="celsius">
            {(field) => (
              <field.TextField
                label={t('careLog.temperature.field')}
                accessory={<Text color="$textMuted">°C</Text>}
                inputMode="decimal"
                returnKeyType="done"
                autoFocus={!entry}
                onSubmitEditing={() => form.handleSubmit()}
              />
            )}
          </form.AppField>
        </>
      )}
    </LogEntryForm>
  );
}
