import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { PlanItemCard } from './PlanItemCard';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { Column, Row } from '../../../components/layout';
import { ContradictionNotices } from '../../../components/record/ContradictionNotices';
import { getMedicineAppearance } from '../../../components/record/medicineAppearance';
import { UnsupportedScheduleNotice } from '../../../components/record/UnsupportedScheduleNotice';
import {
  describeAlternatives,
  describeName,
  listPossibleValues,
} from '../../../domain/record/alternatives';
import { describeSchedule, isRunning, willNotify } from '../../../domain/record/medication';
import { describeValidity, getPlanStatus } from '../../../domain/record/plans';
import { listPlanSchedules, listUnsupportedSchedules } from '../../../domain/record/schedules';
import { useAllEntries, useEntries } from '../../../hooks/record/useRecord';
import { useRecordViews, useTextContext } from '../../../hooks/record/useRecordViews';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../../hooks/useMutationWithErrorToast';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { PlanStatusChip } from '../PlanStatusChip';

/** A medicine that is already being taken joins the plan with its dosage, and gets no second one. */
function AddMedicineButton({ plan, variant }) {
  const navigation = useNavigation();
  const context = useTextContext();
  const { t, entries, today } = context;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openEditor = (params) =>
    navigation.navigate('ScheduleEditor', { planId: plan.id, ...params });
  const scheduleActions = useEntries('schedule', plan.value.personId)
    .filter((schedule) => !schedule.value.planId && isRunning(schedule, today))
    .map((schedule) => {
      const medicine = entries.medicine.get(schedule.value.medicineId);
      return {
        ...getMedicineAppearance(medicine?.value),
        title: describeName(medicine, t),
        subtitle: describeSchedule(schedule, context),
        onPress: () => openEditor({ entryId: schedule.id }),
      };
    });
  const label = t('record.sections.medicine.add');
  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={label}
        onPress={() => (scheduleActions.length > 0 ? setIsSheetOpen(true) : openEditor())}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={label}
        actions={[
          ...scheduleActions,
          { icon: Plus, title: t('medicines.plan.otherMedicine'), onPress: openEditor },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function ShareButton({ plan }) {
  const { t } = useTranslation();
  const sharing = useMutationWithErrorToast(useServices().recordSharing.sharePdf);
  return (
    <Button
      variant="outline"
      icon={Share}
      label={t('record.sharePdf')}
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate(plan)}
    />
  );
}

export function PlanDetail({ entry }) {
  const { t } = useTranslation();
  const { DeliveryNotice } = useRecordViews();
  const { formatDate } = useFormatters();
  const today = useToday();
  const entries = useAllEntries();
  const schedules = listPlanSchedules(entries, entry.id);
  const hasUnsupportedSchedule = listUnsupportedSchedules(entries).some(
    ({ value }) => value.planId === entry.id,
  );
  const isEmpty = schedules.length === 0 && !hasUnsupportedSchedule;
  const statuses = listPossibleValues(entry).map((value) => getPlanStatus(value, today));
  const isNotifying = schedules.some((schedule) => willNotify(schedule, today));
  return (
    <EntryFrame
      entry={entry}
      headline={{
        overline: describeAlternatives(
          entry,
          (value) => describeValidity(value, { t, formatDate, today }),
          t,
        ),
        title: t('record.plan.headline'),
        accent: t('record.plan.headlineAccent'),
      }}
      footer={isEmpty ? <AddMedicineButton plan={entry} /> : <ShareButton plan={entry} />}
    >
      {statuses.some((status) => status !== 'current') && (
        <Row>
          <PlanStatusChip statuses={statuses} />
        </Row>
      )}
      <ContradictionNotices medicineIds={schedules.map(({ value }) => value.medicineId)} />
      {hasUnsupportedSchedule && <UnsupportedScheduleNotice />}
      {isNotifying && <DeliveryNotice />}
      {isEmpty ? (
        <EmptyView
          {...getMedicineAppearance()}
          title={t('record.sections.medicine.emptyTitle')}
          message={t('medicines.plan.emptyMessage')}
        />
      ) : (
        <Column gap="$sm">
          {schedules.map((schedule) => (
            <PlanItemCard key={schedule.id} schedule={schedule} />
          ))}
          <AddMedicineButton plan={entry} variant="link" />
        </Column>
      )}
    </EntryFrame>
  );
}
