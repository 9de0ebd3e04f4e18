import { notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import { useBeihilfeFiling } from '../../hooks/invoices/useBeihilfeFiling';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

const toIdSet = (rows) => new Set(rows.map(({ invoiceId }) => invoiceId));

/**
 * The invoices to share and mark as filed. One that arrives later is not selected by itself, since
 * it would be marked without having been shared.
 */
export function useBeihilfeSelection({ toFileRows, overdueRows }) {
  const { beihilfe, costSharing } = useServices();
  const [selectedIds, setSelectedIds] = useState(() => toIdSet(toFileRows));
  const [filedIds, setFiledIds] = useState([]);
  const isSelected = ({ invoiceId }) => selectedIds.has(invoiceId);
  const hasAllSelected = toFileRows.every(isSelected);

  const filing = useBeihilfeFiling({
    onSuccess(_result, invoiceIds) {
      notificationAsync();
      setSelectedIds(new Set());
      setFiledIds(invoiceIds);
    },
  });
  const undoing = useMutationWithErrorToast(() => beihilfe.undoFiling(filedIds), {
    onSuccess() {
      setSelectedIds(new Set(filedIds));
      setFiledIds([]);
    },
  });

  function toggleRow({ invoiceId }) {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(invoiceId)) ids.add(invoiceId);
      return ids;
    });
  }

  return {
    selectedRows: [...toFileRows, ...overdueRows].filter(isSelected),
    hasAllSelected,
    toggleRow,
    toggleAll: () => setSelectedIds(toIdSet(hasAllSelected ? [] : toFileRows)),
    sharing: useMutationWithErrorToast(costSharing.shareBeihilfeArchive),
    filing,
    filedIds,
    undoing,
  };
}
