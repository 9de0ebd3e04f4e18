import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BeihilfeRow } from './BeihilfeRow';
import { useBeihilfeSelection } from './useBeihilfeSelection';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingScreen } from '../../components/PendingScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import {
  groupBeihilfeClaims,
  listUnassignedRows,
  listUrgentClaims,
  sumExpectedBeihilfe,
} from '../../domain/costs/beihilfe';
import { getRowName } from '../../domain/submissions/labels';
import { useCompleteRows } from '../../hooks/costs/useCompleteRows';
import { useRateTable } from '../../hooks/invoices/useRateTable';
import { useSumFormatter } from '../../hooks/invoices/useSumFormatter';
import { useShortNames } from '../../hooks/record/useShortNames';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useToday } from '../../hooks/useToday';

const OVERDUE_HEADING = { id: 'overdue' };

const toListItems = (rows) =>
  rows.map((row, index) => ({
    id: row.id,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));

// Without a date, the deadline counts from the day of sending, which follows the invoice's.
const getDeadlineKey = ({ invoice }) =>
  invoice?.invoiceDate || invoice?.treatmentDate ? 'beihilfe.fileBy' : 'beihilfe.fileByUndated';

function DeadlineNotice({ urgentRows }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  if (urgentRows.length === 0) return null;
  const [row] = urgentRows;
  const date = formatShortDate(row.shares.beihilfe.deadline);
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={t('beihilfe.deadline.title', { count: urgentRows.length })}
      message={t('beihilfe.deadline.message', { name: getRowName(row, t), date })}
    />
  );
}

function UnassignedNotice({ rows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = listUnassignedRows(rows, useRateTable(), useToday()).length;
  if (count === 0) return null;
  const action = {
    label: t('costs.gaps.show'),
    onPress: () => navigation.navigate('CostInvoices', { filter: 'unassigned' }),
  };
  return (
    <Notice
      tone="neutral"
      icon={Info}
      message={t('beihilfe.unknownRates', { count })}
      actions={[action]}
    />
  );
}

function ExpectedTotal({ rows }) {
  const { t } = useTranslation();
  const formatSum = useSumFormatter();
  const isPartial = rows.some(({ shares }) => shares.beihilfe.expectedCents === null);
  return (
    <Row justifyContent="space-between" gap="$md">
      <Text color="$textMuted" flexShrink={1} maxFontSizeMultiplier={1.3}>
        {t('beihilfe.expectedFor', { count: rows.length })}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {formatSum({ cents: sumExpectedBeihilfe(rows), isPartial }) ?? '–'}
      </Text>
    </Row>
  );
}

function SelectionSharing({ selection: { selectedRows, sharing } }) {
  const { t } = useTranslation();
  return (
    <>
      <ExpectedTotal rows={selectedRows} />
      <Button
        variant="outline"
        icon={Share}
        label={t('beihilfe.share')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(selectedRows)}
      />
    </>
  );
}

function FilingButton({ selection: { selectedRows, filing } }) {
  const { t } = useTranslation();
  return (
    <Button
      icon={Check}
      label={t('beihilfe.markFiled', { count: selectedRows.length })}
      isBusy={filing.isPending}
      onPress={() => filing.mutate(selectedRows.map(({ invoiceId }) => invoiceId))}
    />
  );
}

function FilingNotice({ selection: { filedIds, undoing } }) {
  const { t } = useTranslation();
  const title = t('beihilfe.filed', { count: filedIds.length });
  const action = { label: t('beihilfe.undo'), isBusy: undoing.isPending, onPress: undoing.mutate };
  return <Notice role="alert" icon={Check} title={title} actions={[action]} />;
}

function OverdueHeading() {
  const { t } = useTranslation();
  return (
    <Column gap="$xs" paddingTop="$screen" paddingBottom="$sm">
      <Text role="heading" variant="heading">
        {t('beihilfe.overdue.title')}
      </Text>
      <Text variant="caption">{t('beihilfe.overdue.hint')}</Text>
    </Column>
  );
}

function ClaimLists({ rows, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const names = useShortNames();
  const today = useToday();
  // With large text, a footer of several parts would leave no room for the list.
  const hasLargeText = useHasLargeText();
  const [view, setView] = useState('toFile');
  const { toFileRows, overdueRows, waitingRows } = useMemo(() => groupBeihilfeClaims(rows), [rows]);
  const urgentRows = listUrgentClaims(toFileRows, today);
  const selection = useBeihilfeSelection({ toFileRows, overdueRows });
  const isFiling = view === 'toFile';
  const hasSelection = selection.selectedRows.length > 0;
  const overdueItems = overdueRows.length > 0 ? [OVERDUE_HEADING, ...toListItems(overdueRows)] : [];

  function renderItem({ item }) {
    if (item === OVERDUE_HEADING) return <OverdueHeading />;
    const { row, isFirst, isLast } = item;
    const { state, deadline } = row.shares.beihilfe;
    const noteKey = state === 'toFile' ? getDeadlineKey(row) : `costs.shares.states.${state}`;
    return (
      <BeihilfeRow
        row={row}
        isFirst={isFirst}
        isLast={isLast}
        personName={names.get(row.shares.personId)}
        note={t(noteKey, { date: formatDate(row.invoice?.beihilfeFiledDate ?? deadline) })}
        isUrgent={urgentRows.includes(row)}
        isSelected={isFiling ? selection.selectedRows.includes(row) : undefined}
        onPress={() =>
          isFiling
            ? selection.toggleRow(row)
            : navigation.navigate('BeihilfeClaim', { id: row.id, stage: 'paid' })
        }
      />
    );
  }

  function renderFooter() {
    if (!isFiling) return waitingRows.length > 0 && <ExpectedTotal rows={waitingRows} />;
    if (!hasSelection)
      return selection.filedIds.length > 0 && <FilingNotice selection={selection} />;
    return (
      <>
        {!hasLargeText && <SelectionSharing selection={selection} />}
        <FilingButton selection={selection} />
      </>
    );
  }

  const settingsButton = (
    <IconButton
      icon={Settings2}
      label={t('beihilfe.settings.action')}
      onPress={() => navigation.navigate('BeihilfeSettings')}
    />
  );
  return (
    <ListScreen
      header={<ScreenHeader actions={settingsButton} />}
      footer={renderFooter()}
      listHeader={
        <>
          <Headline title={t('beihilfe.title')} accent={t('beihilfe.titleAccent')} />
          <SegmentedControl
            label={t('beihilfe.name')}
            options={[
              { value: 'toFile', label: t('beihilfe.views.toFile', { count: toFileRows.length }) },
              {
                value: 'waiting',
                label: t('beihilfe.views.waiting', { count: waitingRows.length }),
              },
            ]}
            value={view}
            onChange={setView}
          />
          <OfflineNotice query={query} />
          {isFiling && <DeadlineNotice urgentRows={urgentRows} />}
          {isFiling && toFileRows.length > 1 && (
            <Row justifyContent="flex-end" marginVertical={-12}>
              <Button
                variant="link"
                label={t(selection.hasAllSelected ? 'beihilfe.selectNone' : 'beihilfe.selectAll')}
                onPress={selection.toggleAll}
              />
            </Row>
          )}
          {!isFiling && waitingRows.length > 0 && (
            <Text variant="caption">{t('beihilfe.waitingHint')}</Text>
          )}
        </>
      }
      listFooter={
        isFiling && (
          <>
            {hasLargeText && hasSelection && <SelectionSharing selection={selection} />}
            <UnassignedNotice rows={rows} />
          </>
        )
      }
      emptyView={
        <EmptyView
          icon={Landmark}
          tone="info"
          title={t(`beihilfe.empty.${view}.title`)}
          message={t(`beihilfe.empty.${view}.message`)}
        />
      }
      data={isFiling ? [...toListItems(toFileRows), ...overdueItems] : toListItems(waitingRows)}
      getItemType={(item) => (item === OVERDUE_HEADING ? 'heading' : 'row')}
      renderItem={renderItem}
      onRefresh={query.refetch}
    />
  );
}

export function BeihilfeScreen() {
  const { countedRows, isLoaded, query } = useCompleteRows();
  return isLoaded ? (
    <ClaimLists rows={countedRows} query={query} />
  ) : (
    <PendingScreen query={query} />
  );
}
