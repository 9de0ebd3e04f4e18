import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVaccineSeries } from './useVaccineSeries';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { buildSeriesMerge, buildSeriesSeparation } from '../../../domain/record/vaccinationEdits';
import { findSeries } from '../../../domain/record/vaccinations';
import { showToast } from '../../../hooks/toasts';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useMutationWithErrorToast } from '../../../hooks/useMutationWithErrorToast';
import { useServices } from '../../../hooks/useServices';

function useSeriesEdit(entry, buildEdit, successMessage) {
  const { record } = useServices();
  return useMutationWithErrorToast(
    (input) => record.applyEdit([entry.id], (entries, author) => buildEdit(entries, input, author)),
    { onSuccess: () => showToast({ title: successMessage }) },
  );
}

/** Offers the person's other series, if there are any, for merging with that of the dose `entry`. */
export function MergeSeriesButton({ entry }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const merge = useSeriesEdit(entry, buildSeriesMerge, t('record.series.merged'));
  const { personId, vaccine } = entry.value;
  const otherSeries = useVaccineSeries(personId).filter((series) => !findSeries([series], vaccine));
  if (otherSeries.length === 0) return null;

  async function confirmMerge(otherVaccine) {
    const isConfirmed = await requestConfirmation({
      title: t('record.series.mergeQuestion', { vaccine, otherVaccine }),
      message: t('record.series.mergeMessage'),
      confirmLabel: t('record.series.confirmMerge'),
      variant: 'primary',
    });
    if (isConfirmed) merge.mutate({ personId, vaccines: [vaccine, otherVaccine] });
  }

  return (
    <>
      <Button
        variant="link"
        icon={Merge}
        label={t('record.series.merge')}
        isBusy={merge.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('record.series.chooseOther', { vaccine })}
        actions={otherSeries.map(({ latest, dates }) => ({
          title: latest.value.vaccine,
          subtitle: t('record.vaccination.doseCount', { count: dates.length }),
          onPress: () => confirmMerge(latest.value.vaccine),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** Undoes a merge for the name of the dose `entry`. It is null in a series with one name. */
export function SeparateSeriesButton({ entry }) {
  const { t } = useTranslation();
  const separation = useSeriesEdit(entry, buildSeriesSeparation, t('record.series.separated'));
  const { personId, vaccine } = entry.value;
  const { names = [] } = findSeries(useVaccineSeries(personId), vaccine) ?? {};
  if (names.length < 2) return null;
  return (
    <Button
      variant="link"
      icon={Split}
      label={t('record.series.separate', { vaccine })}
      isBusy={separation.isPending}
      onPress={() => separation.mutate({ personId, vaccine })}
    />
  );
}
