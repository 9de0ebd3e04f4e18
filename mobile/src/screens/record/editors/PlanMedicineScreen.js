import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CardListItem } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { ListScreen } from '../../../components/ListScreen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useSectionEntries } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { EntryRow } from '../EntryRow';

/** Chooses the medicine of a new plan item. */
export function PlanMedicineScreen({ route }) {
  const { t } = useTranslation();
  const { openNewEditor, returnMedicineToPlan } = useRecordNavigation();
  const medicines = useSectionEntries('medicine', route.params.personId);
  return (
    <ListScreen
      header={<ScreenHeader title={t('record.sections.plan.one')} />}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label={t('record.sections.medicine.new')}
          onPress={() => openNewEditor('medicine', route.params)}
        />
      }
      listHeader={
        <Headline
          title={t('record.plan.chooseMedicine')}
          accent={t('record.plan.chooseMedicineAccent')}
        />
      }
      data={medicines}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === medicines.length - 1}>
          <EntryRow entry={item} onPress={() => returnMedicineToPlan(item.id)} />
        </CardListItem>
      )}
    />
  );
}
