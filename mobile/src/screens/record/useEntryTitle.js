import { useTranslation } from 'react-i18next';

import { getItemMedicine } from '../../domain/record/plans';
import { abbreviateNames, getEntryName } from '../../domain/record/sections';
import { useRecordStore } from '../../hooks/record/useRecord';

/** Returns the entry's name or, for a plan, the names of its medicines. */
export function useEntryTitle(entry) {
  const { t } = useTranslation();
  return useRecordStore(({ entries }) =>
    entry.kind === 'plan'
      ? abbreviateNames(
          entry.value.items.map((item) => getItemMedicine(item, entries.medicine, t).name),
        )
      : getEntryName(entry),
  );
}
