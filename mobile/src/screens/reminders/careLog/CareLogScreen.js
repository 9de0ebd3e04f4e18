import Share from 'lucide-react-native/icons/share';
import Video from 'lucide-react-native/icons/video';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CareEventRow } from './CareEventRow';
import { CareLogOverview } from './CareLogOverview';
import { EarlierEpisodes } from './EarlierEpisodes';
import { Button } from '../../../components/Button';
import { CardListItem } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { PersonAvatar } from '../../../components/record/PersonAvatar';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { DoseCheck } from '../../../components/reminders/DoseCheck';
import { PendingAgenda } from '../../../components/reminders/PendingAgenda';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { SELF_PERSON_ID } from '../../../domain/record/entries';
import { getCheckedRange } from '../../../domain/reminders/asNeeded';
import { getCurrentFirstDate, groupEventsByDate } from '../../../domain/reminders/careLog';
import { useCanSeeDoctor } from '../../../hooks/record/useCanSeeDoctor';
import { useLoadedEntry, usePersonName } from '../../../hooks/record/useRecord';
import { useCareEvents, useCareLabels, useEpisodes } from '../../../hooks/reminders/useCareLog';
import { useDoseCheck } from '../../../hooks/reminders/useDoseSync';
import { useLogDays } from '../../../hooks/reminders/useLogMonths';
import { useSyncSummary } from '../../../hooks/sync/useSyncSummary';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useMutationWithErrorToast } from '../../../hooks/useMutationWithErrorToast';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { addCalendarDays } from '../../../utils/calendar';

/** The phone knows when it last reached the cloud copy, but not when the other phones did. */
function SyncCaption({ checkStatus }) {
  const { t } = useTranslation();
  const { lastSyncTime } = useSyncSummary();
  if (checkStatus === 'off') return t('careLog.sync.off');
  return lastSyncTime ? t('careLog.sync.last', { time: lastSyncTime }) : t('careLog.sync.never');
}

function CareLogHeading({ person, subtitle }) {
  const { t } = useTranslation();
  const name = usePersonName(person.id);
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="$card">
      {!isCompact && <PersonAvatar person={person} size={52} />}
      <Column flex={1}>
        <Headline
          title={t('careLog.headline.title', { name })}
          accent={t('careLog.headline.accent')}
        />
        <Text variant="caption">{subtitle}</Text>
      </Column>
    </Row>
  );
}

function TimelineItem({ item: { event, date, isFirst, isLast } }) {
  const labels = useCareLabels();
  return (
    <>
      {isFirst && (
        <Text role="heading" variant="overline" marginTop="$xs" marginBottom="$sm">
          {labels.formatDay(date)}
        </Text>
      )}
      <Column marginBottom={isLast ? '$card' : 0}>
        <CardListItem isFirst={isFirst} isLast={isLast}>
          <CareEventRow event={event} />
        </CardListItem>
      </Column>
    </>
  );
}

function listTimelineItems(events) {
  return groupEventsByDate([...events].reverse()).flatMap((day) =>
    day.events.map((event, index) => ({
      id: event.id,
      event,
      date: day.date,
      isFirst: index === 0,
      isLast: index === day.events.length - 1,
    })),
  );
}

/** Route parameters: `personId`, and `firstDate` and `lastDate` for an earlier episode. */
export function CareLogScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { careLogSharing, sync } = useServices();
  const labels = useCareLabels();
  const today = useToday();
  const { personId } = params;
  const person = useLoadedEntry('person', personId);
  const name = usePersonName(personId);
  const canSeeDoctor = useCanSeeDoctor(personId);
  const isCurrent = !params.firstDate;
  const recentRange = getCheckedRange(today);
  const recentEpisodes = useEpisodes({ personId, ...recentRange });
  const firstDate = params.firstDate ?? getCurrentFirstDate(recentEpisodes, today);
  // The clock of another phone can be past midnight already.
  const lastDate = params.lastDate ?? recentRange.lastDate;
  const log = useLogDays({ firstDate, lastDate });
  const events = useCareEvents({ personId, firstDate, lastDate });
  const items = useMemo(() => listTimelineItems(events), [events]);
  const checkStatus = useDoseCheck(isCurrent);
  const sharing = useMutationWithErrorToast(() => careLogSharing.sharePdf(person, events));
  if (!person) return <UnavailableEntryScreen />;

  const shareButton = log.isLoaded && events.length > 0 && (
    <IconButton
      icon={Share}
      label={t('record.sharePdf')}
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
  const doctorButton = isCurrent && canSeeDoctor && (
    <Button
      variant="outline"
      icon={Video}
      label={t(person.id === SELF_PERSON_ID ? 'careLog.seeDoctor' : 'careLog.seeDoctorFor', {
        name,
      })}
      onPress={() => navigation.navigate('BookVisit', { personId })}
    />
  );
  const subtitle = isCurrent ? (
    <SyncCaption checkStatus={checkStatus} />
  ) : (
    labels.describeRange(params)
  );
  return (
    <ListScreen
      header={<ScreenHeader actions={shareButton} />}
      footer={doctorButton || undefined}
      onRefresh={checkStatus === 'off' ? undefined : sync.syncNow}
      listHeader={
        <>
          <CareLogHeading person={person} subtitle={subtitle} />
          {log.isLoaded ? (
            <CareLogOverview personId={personId} events={events} isCurrent={isCurrent} />
          ) : (
            <PendingAgenda {...log} />
          )}
          {['slow', 'failed'].includes(checkStatus) && <DoseCheck status={checkStatus} />}
        </>
      }
      data={log.isLoaded ? items : []}
      renderItem={({ item }) => <TimelineItem item={item} />}
      listFooter={
        isCurrent &&
        log.isLoaded && (
          <EarlierEpisodes personId={personId} lastDate={addCalendarDays(firstDate, -1)} />
        )
      }
    />
  );
}
