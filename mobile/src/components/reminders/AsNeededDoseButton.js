import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsNeededSheet } from './AsNeededSheet';
import { Button } from '../Button';

export function AsNeededDoseButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={Plus}
        label={t('careLog.asNeeded.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AsNeededSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
