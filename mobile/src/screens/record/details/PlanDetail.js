import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { PlanItemCard } from './PlanItemCard';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout';
import { listPossibleValues, describeAlternatives } from '../../../domain/record/alternatives';
import { describeValidity, getPlanStatus } from '../../../domain/record/plans';
import { useEntries } from '../../../hooks/record/useRecord';
import { useRecordViews } from '../../../hooks/record/useRecordViews';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMutationWithErrorToast } from '../../../hooks/useMutationWithErrorToast';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { PlanStatusChip } from '../PlanStatusChip';

export function PlanDetail({ entry }) {
  const { t } = useTranslation();
  const { DeliveryNotice } = useRecordViews();
  const { formatDate } = useFormatters();
  const today = useToday();
  const sharing = useMutationWithErrorToast(useServices().recordSharing.sharePdf);
  const statuses = listPossibleValues(entry).map((value) => getPlanStatus(value, today));
  const hasActiveReminder = useEntries('reminder').some(
    ({ value }) => value.refId === entry.id && value.isActive,
  );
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
      footer={
        <Button
          variant="outline"
          icon={Share}
          label={t('record.sharePdf')}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate(entry)}
        />
      }
    >
      {statuses.some((status) => status !== 'current') && (
        <Row>
          <PlanStatusChip statuses={statuses} />
        </Row>
      )}
      {hasActiveReminder && statuses.some((status) => status !== 'ended') && <DeliveryNotice />}
      <Column gap="$sm">
        {entry.value.items.map((item) => (
          <PlanItemCard key={item.id} plan={entry} item={item} />
        ))}
      </Column>
    </EntryFrame>
  );
}
