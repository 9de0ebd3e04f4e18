import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsNeededRow } from './AsNeededRow';
import { DoseCheck } from './DoseCheck';
import { LimitWarning } from './LimitWarning';
import { PendingAgenda } from './PendingAgenda';
import { describeAlternatives } from '../../domain/record/alternatives';
import { formatMedicineName } from '../../domain/record/fieldTexts';
import { describeNotes } from '../../domain/record/medication';
import { usePersonName } from '../../hooks/record/useRecord';
import {
  useAsNeededMedicines,
  useCareLabels,
  useCheckedLog,
  useDoseStatus,
} from '../../hooks/reminders/useCareLog';
import { useDoseCheck } from '../../hooks/reminders/useDoseSync';
import { showToast } from '../../hooks/toasts';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { capitalizeText } from '../../utils/capitalizeText';
import { joinLabels } from '../../utils/joinLabels';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CardList } from '../Card';
import { DetailRow } from '../DetailRow';
import { Column } from '../layout';
import { Section } from '../Section';
import { Text } from '../Text';

function PersonMedicines({ personId, onSelect, onNavigate }) {
  const { t } = useTranslation();
  const name = usePersonName(personId);
  const careLogButton = (
    <Button
      variant="link"
      label={t('careLog.title')}
      aria-label={t('careLog.titleOf', { name })}
      onPress={() => onNavigate('CareLog', { personId })}
    />
  );
  return (
    <Section title={name} accessory={careLogButton}>
      <CardList>
        {useAsNeededMedicines(personId).map((item) => (
          <AsNeededRow
            key={item.medicine.id}
            asNeededMedicine={item}
            onPress={() => onSelect(item.medicine.id)}
          />
        ))}
      </CardList>
    </Section>
  );
}

function LastDoseCard({ status: { lastDose, elapsedMinutes, recentCount }, limits }) {
  const { t } = useTranslation();
  const labels = useCareLabels();
  const limitsText = labels.describeLimits(limits);
  const lines = lastDose && [
    joinLabels(
      labels.formatElapsedTime(elapsedMinutes),
      labels.describeRecentCount(recentCount, limits),
    ),
    joinLabels(labels.formatInstant(lastDose.timestamp), lastDose.amount, lastDose.deviceName),
  ];
  return (
    <CardList>
      <DetailRow
        label={t('careLog.asNeeded.lastDose')}
        value={lines?.join('\n') ?? t('careLog.asNeeded.noRecentDose')}
      />
      {limitsText ? (
        <DetailRow label={t('careLog.limits.title')} value={capitalizeText(limitsText)} />
      ) : null}
    </CardList>
  );
}

/** While the amount is disputed, each has a button, so that the user states what was taken. */
function DoseActions({ asNeededMedicine, onNavigate, onClose }) {
  const { t } = useTranslation();
  const { careLog } = useServices();
  const { medicine, amounts, limits } = asNeededMedicine;
  const { personId } = medicine.value;
  const notes = describeNotes(medicine, t);
  const liveStatus = useDoseStatus(asNeededMedicine);
  const recording = useMutationWithErrorToast(
    ({ amount }) => careLog.addIntake({ medicineId: medicine.id, amount }),
    {
      onSuccess() {
        notificationAsync(NotificationFeedbackType.Success);
        showToast({ title: t('careLog.intake.added') });
        onClose();
      },
    },
  );
  // The new dose must not raise a warning against itself while the sheet closes.
  const isRecording = recording.isPending || recording.isSuccess;
  const status = isRecording ? recording.variables.status : liveStatus;
  const isWithinLimits = status.exceededLimits.length === 0;
  return (
    <>
      <LimitWarning {...status} />
      <LastDoseCard status={status} limits={limits} />
      {notes ? <Text>{notes}</Text> : null}
      {amounts.length > 1 && <Text color="$warning">{t('careLog.asNeeded.chooseAmount')}</Text>}
      {amounts.map((amount) => (
        <Button
          key={amount}
          variant={isWithinLimits && amounts.length === 1 ? 'primary' : 'outline'}
          icon={Check}
          label={t(`careLog.asNeeded.${isWithinLimits ? 'record' : 'recordAnyway'}`, {
            amount: amount || t('careLog.asNeeded.dose'),
          })}
          isBusy={isRecording}
          onPress={() => recording.mutate({ amount, status })}
        />
      ))}
      <Column>
        <Button
          variant="link"
          label={t('careLog.asNeeded.change')}
          onPress={() => onNavigate('IntakeEditor', { medicineId: medicine.id })}
        />
        <Button
          variant="link"
          label={t('careLog.open')}
          onPress={() => onNavigate('CareLog', { personId })}
        />
      </Column>
    </>
  );
}

/** Records a dose of the medicine `medicineId`, or first asks which. It syncs when it opens. */
export function AsNeededSheet({ medicineId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAsNeededMedicines();
  const log = useCheckedLog(useToday());
  const checkStatus = useDoseCheck(true);
  const [selectedId, setSelectedId] = useState(
    medicineId ?? (items.length === 1 ? items[0].medicine.id : null),
  );
  const selectedItem = items.find(({ medicine }) => medicine.id === selectedId);
  const personName = usePersonName(selectedItem?.medicine.value.personId);
  const personIds = [...new Set(items.map(({ medicine }) => medicine.value.personId))];
  const title = selectedItem
    ? t('careLog.asNeeded.titleFor', {
        medicine: describeAlternatives(selectedItem.medicine, formatMedicineName, t),
        name: personName,
      })
    : t('careLog.asNeeded.title');

  function closeAndNavigate(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      {checkStatus === 'off' && <Text variant="caption">{t('careLog.sync.off')}</Text>}
      <DoseCheck status={checkStatus} />
      {!log.isLoaded && <PendingAgenda {...log} />}
      {log.isLoaded && selectedItem && (
        <DoseActions
          asNeededMedicine={selectedItem}
          onNavigate={closeAndNavigate}
          onClose={onClose}
        />
      )}
      {log.isLoaded &&
        !selectedItem &&
        personIds.map((personId) => (
          <PersonMedicines
            key={personId}
            personId={personId}
            onSelect={setSelectedId}
            onNavigate={closeAndNavigate}
          />
        ))}
    </BottomSheet>
  );
}
