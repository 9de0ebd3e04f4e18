import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SavingFormScreen, useSavingForm } from './SavingForm';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { beihilfeSettingsSchema } from '../../domain/costs/schemas';
import { getRates } from '../../domain/invoices/rates';
import { getCoverage } from '../../domain/record/coverage';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { usePeople } from '../../hooks/record/useRecord';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

const NUMBER_INPUT_PROPS = { inputMode: 'numeric', autoComplete: 'off', selectTextOnFocus: true };

/** The people with a tariff when the screen opened, so that each field keeps its person. */
function useInsuredPeople(rateTable) {
  const { account } = useSession();
  const people = usePeople();
  const names = useShortNames();
  const [insuredPeople] = useState(() =>
    people
      .filter((person) => getCoverage(account, person)?.tariff)
      .map((person) => ({
        id: person.id,
        name: names.get(person.id),
        percent: String(getRates(rateTable, person.id).beihilfePercent),
        tariffPercent: getCoverage(account, person).tariff.beihilfePercent,
      })),
  );
  return insuredPeople;
}

export function BeihilfeSettingsScreen() {
  const { t } = useTranslation();
  const { beihilfe } = useServices();
  const requestConfirmation = useConfirmation();
  const rateTable = useRateTable();
  const people = useInsuredPeople(rateTable);
  const { form, saving } = useSavingForm({
    schema: beihilfeSettingsSchema,
    initialValues: {
      people: people.map(({ id, percent }) => ({ id, percent })),
      deadlineMonths: String(rateTable.beihilfeDeadlineMonths),
    },
    saveValues: (settings) => beihilfe.saveSettings(settings, { confirmForUnfiled }),
    savedMessage: t('beihilfe.settings.saved'),
  });

  function confirmForUnfiled(count) {
    return requestConfirmation({
      title: t('beihilfe.settings.unfiled.title', { count }),
      message: t('beihilfe.settings.unfiled.message'),
      confirmLabel: t('beihilfe.settings.unfiled.confirm'),
      cancelLabel: t('beihilfe.settings.unfiled.decline'),
      variant: 'primary',
    });
  }

  return (
    <SavingFormScreen
      form={form}
      saving={saving}
      headline={<TranslatedHeadline textKey="beihilfe.settings" />}
    >
      <form.AppField name="deadlineMonths">
        {(field) => (
          <field.TextField
            label={t('beihilfe.settings.months')}
            hint={t('beihilfe.settings.monthsHint')}
            {...NUMBER_INPUT_PROPS}
          />
        )}
      </form.AppField>
      {people.map(({ id, name, tariffPercent }, index) => (
        <form.AppField key={id} name={`people[${index}].percent`}>
          {(field) => (
            <field.TextField
              label={t('beihilfe.settings.percent', { name })}
              hint={t('beihilfe.settings.percentHint', { percent: tariffPercent })}
              {...NUMBER_INPUT_PROPS}
            />
          )}
        </form.AppField>
      ))}
    </SavingFormScreen>
  );
}
