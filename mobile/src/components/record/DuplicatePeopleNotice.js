import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDosage } from '../../domain/record/describeDosage';
import { listDuplicatePeople } from '../../domain/record/duplicatePeople';
import { formatMedicineName } from '../../domain/record/fieldTexts';
import { planPeopleMerge } from '../../domain/record/mergePeople';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { showToast } from '../../hooks/toasts';
import { useFormatters } from '../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { declinePeopleMerge, mergePeople } from '../../services/record/peopleMerge';
import { joinLabels } from '../../utils/joinLabels';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card, CardList } from '../Card';
import { Column } from '../layout';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Text } from '../Text';

function MergePreview({ pair: { keptPerson, duplicate }, plan }) {
  const { person, sharedMedicines, sharedVaccinations, hasTwoPlans, oversizedEntries } = plan;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, relation, birthDate, allergies } = person.value;
  const details = [
    { label: joinLabels(t(`record.relations.${relation}`), formatDate(birthDate)), text: name },
    { label: t('record.fields.allergies'), text: allergies },
    {
      label: t('people.merge.sharedEntries'),
      text: [
        ...sharedMedicines.map(({ value }) => formatMedicineName(value)),
        ...(sharedVaccinations.length > 0
          ? [t('record.counts.vaccination', { count: sharedVaccinations.length })]
          : []),
      ].join('\n'),
    },
  ];
  const [first, second] = [keptPerson, duplicate].map(
    ({ value }) => `${value.name} (${formatDate(value.birthDate)})`,
  );
  const warnings = [
    ...(plan.isBlocked ? [t('people.merge.blocked')] : []),
    ...(first === second ? [] : [t('people.merge.differentDetails', { first, second })]),
    ...oversizedEntries.map(({ kind, value }) =>
      t(`people.merge.tooLong.${kind}`, { name: value.name }),
    ),
    ...(hasTwoPlans ? [t('people.merge.twoPlans')] : []),
  ];
  return (
    <>
      <Text color="$textMuted">{t('people.merge.explanation')}</Text>
      {warnings.map((message) => (
        <Notice key={message} tone="warning" icon={TriangleAlert} message={message} />
      ))}
      <Card gap="$md">
        {details
          .filter(({ text }) => text)
          .map(({ label, text }) => (
            <Column key={label}>
              <Text variant="caption">{label}</Text>
              <Text variant="bodyStrong">{text}</Text>
            </Column>
          ))}
      </Card>
    </>
  );
}

function DosageComparison({ schedules, onOpen }) {
  const context = useTextContext();
  const { t, entries } = context;
  return (
    <>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t('people.merge.dosagesDiffer')}
        message={t('people.merge.dosagesDifferHint')}
      />
      <CardList>
        {schedules.map(({ id, value }) => (
          <ListRow
            key={id}
            title={formatMedicineName(entries.medicine.get(value.medicineId).value)}
            subtitle={describeDosage(value.dosage, context)}
            onPress={() => onOpen(id)}
          />
        ))}
      </CardList>
    </>
  );
}

function MergeSheet({ pair, onClose }) {
  const { t, entries, today } = useTextContext();
  const navigation = useNavigation();
  const { record } = useServices();
  const { name } = pair.keptPerson.value;
  const plan = planPeopleMerge(entries, pair, today);
  const hasContradictions = !plan.isBlocked && plan.contradictorySchedules.length > 0;
  const merging = useMutationWithErrorToast(() => mergePeople(record, pair), {
    onSuccess: () => showToast({ title: t('people.merge.done', { name }) }),
  });
  const refusal = useMutationWithErrorToast(() => declinePeopleMerge(record, pair), {
    onSuccess: () => showToast({ title: t('people.merge.declined') }),
  });

  function openSchedule(entryId) {
    onClose();
    navigation.navigate('ScheduleEditor', { entryId });
  }

  return (
    <BottomSheet isOpen title={t('people.merge.question')} onClose={onClose}>
      {hasContradictions ? (
        <DosageComparison schedules={plan.contradictorySchedules} onOpen={openSchedule} />
      ) : (
        <>
          <MergePreview pair={pair} plan={plan} />
          <Button
            label={t('people.merge.confirm')}
            isBusy={merging.isPending}
            isDisabled={!plan.isPossible || refusal.isPending}
            onPress={() => merging.mutate()}
          />
        </>
      )}
      <Button
        variant="link"
        label={t('people.merge.decline')}
        isBusy={refusal.isPending}
        isDisabled={merging.isPending}
        onPress={() => refusal.mutate()}
      />
    </BottomSheet>
  );
}

function MergeOffer({ pair }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        icon={Users}
        title={t('people.merge.title', { name: pair.keptPerson.value.name })}
        message={t('people.merge.message')}
        actions={[{ label: t('people.merge.review'), onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && <MergeSheet pair={pair} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Offers to merge people with the same name and date of birth, one pair at a time. */
export function DuplicatePeopleNotice() {
  const entries = useAllEntries();
  const [pair] = useMemo(() => listDuplicatePeople(entries), [entries]);
  return pair ? (
    <MergeOffer key={`${pair.keptPerson.id}/${pair.duplicate.id}`} pair={pair} />
  ) : null;
}
