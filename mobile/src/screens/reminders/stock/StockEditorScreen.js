import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Headline } from '../../../components/Headline';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { describeName } from '../../../domain/record/alternatives';
import { createStockInputSchema, getInitialInput } from '../../../domain/reminders/stockInput';
import { useLoadedEntry } from '../../../hooks/record/useRecord';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { showToast } from '../../../hooks/toasts';
import { useFormGuard } from '../../../hooks/useFormGuard';
import { useServices } from '../../../hooks/useServices';

function StockForm({ medicine, type, onSaved }) {
  const context = useTextContext();
  const { t } = context;
  const { stock } = useServices();
  const [defaultValues] = useState(() => getInitialInput(medicine, type, context));
  const saving = useMutation({
    mutationFn: (values) => (type === 'count' ? stock.saveCount : stock.addPack)(medicine, values),
    onSuccess() {
      showToast({ title: t(`stock.editor.${type}.saved`) });
      disableGuard();
      onSaved();
    },
  });
  const form = useSchemaForm({
    schema: useMemo(() => createStockInputSchema(type), [type]),
    defaultValues,
    onSubmit: saving.mutate,
  });
  const disableGuard = useFormGuard(form);
  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={describeName(medicine, t)} />}
      footer={
        <form.AppForm>
          <ErrorNotice error={saving.error} />
          <form.SubmitButton
            label={t('common.save')}
            isBusy={saving.isPending || saving.isSuccess}
          />
        </form.AppForm>
      }
    >
      <Headline
        title={t(`stock.editor.${type}.title`)}
        accent={t(`stock.editor.${type}.accent`)}
        subtitle={t(`stock.editor.${type}.subtitle`)}
      />
      <form.AppField name="quantity">
        {(field) => (
          <field.TextField
            label={t(`stock.editor.${type}.field`)}
            accessory={type === 'pack' && <Text color="$textMuted">{defaultValues.unit}</Text>}
            inputMode="decimal"
            returnKeyType="done"
            autoFocus={defaultValues.quantity === ''}
          />
        )}
      </form.AppField>
      {type === 'count' && (
        <form.AppField name="unit">
          {(field) => (
            <field.TextField
              label={t('stock.editor.unit')}
              hint={t('stock.editor.unitHint')}
              autoCapitalize="none"
              returnKeyType="done"
            />
          )}
        </form.AppField>
      )}
    </Screen>
  );
}

/** Route parameters: `medicineId`, and the `type` 'count' or 'pack'. */
export function StockEditorScreen({ navigation, route: { params } }) {
  const medicine = useLoadedEntry('medicine', params.medicineId);
  if (!medicine) return <UnavailableEntryScreen />;
  return <StockForm medicine={medicine} type={params.type} onSaved={navigation.goBack} />;
}
