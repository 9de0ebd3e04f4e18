import { useNavigation } from '@react-navigation/native';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';
import { BottomSheet } from '../../../components/BottomSheet';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PersonAvatar } from '../../../components/record/PersonAvatar';
import { listLinkablePeople } from '../../../domain/record/contractLinks';
import { listCoInsuredPersons } from '../../../domain/record/coverage';
import { findPrescribedMedicine, getPatientLink } from '../../../domain/visits/prescribedMedicine';
import { getPatientTextOptions } from '../../../domain/visits/visits';
import { useAllEntries, usePeople, useRecordStatus } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../../hooks/useMutationWithErrorToast';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { addPrescribedMedicine } from '../../../services/visits/addPrescribedMedicine';

/** Asks who `child` is in the record. `onSelect` gets no id if the child is not in it. */
function PersonSheet({ child, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useSession();
  const people = listLinkablePeople(usePeople(), listCoInsuredPersons(account));
  const name = child.givenName;
  return (
    <BottomSheet isOpen title={t('visits.prescription.whichPerson', { name })} onClose={onClose}>
      <CardList>
        {people.map((person) => (
          <ListRow
            key={person.id}
            leading={<PersonAvatar person={person} size={40} />}
            title={person.value.name}
            subtitle={person.value.birthDate && formatDate(person.value.birthDate)}
            onPress={() => onSelect(person.id)}
          />
        ))}
        <ActionRow
          icon={UserRoundPlus}
          title={t('visits.prescription.newPerson', { name })}
          onPress={() => onSelect()}
        />
      </CardList>
    </BottomSheet>
  );
}

/** Adds the prescribed medicine to the patient's record, then offers a schedule. */
function useMedicineAddition(prescription, dateLabel) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record } = useServices();
  const requestConfirmation = useConfirmation();

  async function offerSchedule(medicineId) {
    const isConfirmed = await requestConfirmation({
      title: t('visits.prescription.added.title', getPatientTextOptions(prescription.patient)),
      message: t('visits.prescription.added.message'),
      confirmLabel: t('visits.prescription.added.schedule'),
      cancelLabel: t('common.notNow'),
      variant: 'primary',
    });
    if (isConfirmed) navigation.navigate('ScheduleEditor', { medicineId });
  }

  const { mutate, isPending } = useMutationWithErrorToast((linkRequest) =>
    addPrescribedMedicine(record, prescription, { ...linkRequest, dateLabel }),
  );
  return {
    addMedicine: (linkRequest) => mutate(linkRequest, { onSuccess: offerSchedule }),
    isPending,
  };
}

export function AddMedicineRow({ prescription }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const entries = useAllEntries();
  const { isLoaded } = useRecordStatus();
  const { openEntry } = useRecordNavigation();
  const { formatDate } = useFormatters();
  const dateLabel = t('visits.prescription.dateLabel', { date: formatDate(prescription.issuedAt) });
  const { addMedicine, isPending } = useMedicineAddition(prescription, dateLabel);
  const [isAskingForPerson, setIsAskingForPerson] = useState(false);
  const textOptions = getPatientTextOptions(prescription.patient);
  const { coInsured, status, person } = getPatientLink(entries, account, prescription.patient);
  const medicine = findPrescribedMedicine(entries, prescription, {
    personId: person?.id,
    dateLabel,
  });

  function addMedicineFor(personId) {
    setIsAskingForPerson(false);
    addMedicine({ coInsured, personId });
  }

  if (medicine) {
    return (
      <ActionRow
        icon={FolderCheck}
        title={t('visits.prescription.inMedicines', textOptions)}
        onPress={() => openEntry(medicine)}
      />
    );
  }
  return (
    <>
      <ActionRow
        icon={FolderHeart}
        title={t('visits.prescription.addToMedicines', textOptions)}
        isDisabled={!isLoaded || isPending}
        onPress={() =>
          status === 'ambiguous' ? setIsAskingForPerson(true) : addMedicineFor(person?.id)
        }
      />
      {isAskingForPerson && (
        <PersonSheet
          child={coInsured}
          onSelect={addMedicineFor}
          onClose={() => setIsAskingForPerson(false)}
        />
      )}
    </>
  );
}
