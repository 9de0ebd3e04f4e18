import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { selectByPayment, sumFigures } from '../../domain/costs/costs';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

/** Says in advance why the export's total differs from the screen's, which goes by invoice date. */
function ExportScope({ items, year }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { paidItems, undatedItems } = selectByPayment(items, year);
  const amount = formatMoney(sumFigures(paidItems).amountCents);
  const sentences = [
    t('costs.export.explanation'),
    t('costs.export.paid', { count: paidItems.length, year, amount }),
    undatedItems.length > 0 && t('costs.export.undated', { count: undatedItems.length }),
  ];
  return <Text color="$textMuted">{sentences.filter(Boolean).join(' ')}</Text>;
}

export function CostExportButton({ items, year }) {
  const { t } = useTranslation();
  const { costSharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const sharing = useMutationWithErrorToast((shareFile) => shareFile(items, year));
  const formats = [
    { name: 'pdf', icon: FileText, shareFile: costSharing.shareCostPdf },
    { name: 'csv', icon: FileSpreadsheet, shareFile: costSharing.shareCostCsv },
  ];
  return (
    <>
      <IconButton
        icon={Share}
        label={t('costs.export.action')}
        isBusy={sharing.isPending}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={t('costs.export.title', { year })}
        onClose={() => setIsOpen(false)}
      >
        <ExportScope items={items} year={year} />
        <CardList>
          {formats.map(({ name, icon, shareFile }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`costs.export.${name}`)}
              subtitle={t(`costs.export.${name}Hint`)}
              onPress={() => {
                setIsOpen(false);
                sharing.mutate(shareFile);
              }}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}
