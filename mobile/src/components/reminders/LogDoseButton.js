import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsNeededSheet } from './AsNeededSheet';
import { findAsNeededMedicine } from '../../domain/reminders/asNeeded';
import { listDoseItems } from '../../domain/reminders/doseItems';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useToday } from '../../hooks/useToday';
import { Button } from '../Button';

/** A medicine with doses today opens those, so that an extra dose does not leave one of them due. */
export function LogDoseButton({ medicine: { id: medicineId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useAllEntries();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openLog() {
    const filter = { medicineId, firstDate: today, lastDate: today, now: new Date() };
    if (listDoseItems(entries, filter).length > 0)
      navigation.navigate('MedicineDay', { medicineId, date: today });
    else if (findAsNeededMedicine(entries, medicineId, today)) setIsSheetOpen(true);
    else navigation.navigate('IntakeEditor', { medicineId });
  }

  return (
    <>
      <Button variant="outline" icon={Plus} label={t('careLog.intake.log')} onPress={openLog} />
      {isSheetOpen && (
        <AsNeededSheet medicineId={medicineId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
