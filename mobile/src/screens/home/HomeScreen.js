import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LocalAgenda, SignedInAgenda } from './Agenda';
import { BlockedUploadNotice } from './BlockedUploadNotice';
import { DamageNotices } from './DamageNotices';
import { SessionNotice } from '../../components/access/SessionNotice';
import { Headline } from '../../components/Headline';
import { Column } from '../../components/layout';
import { MailboxSuggestion } from '../../components/mailbox/MailboxSuggestion';
import { MailboxTile } from '../../components/mailbox/MailboxTile';
import { OfflineNotice } from '../../components/OfflineNotice';
import { CheckupNotices } from '../../components/record/CheckupNotices';
import { RecordNotices } from '../../components/record/RecordNotices';
import { RecordTile } from '../../components/record/RecordTile';
import { Screen } from '../../components/Screen';
import { SubmitCard } from '../../components/submissions/SubmitCard';
import { UnsentNotice } from '../../components/submissions/UnsentNotice';
import { SyncAlert } from '../../components/sync/SyncAlert';
import { SyncCommandNotice, useVisibleCommand } from '../../components/sync/SyncCommandNotice';
import { SyncSuggestion } from '../../components/sync/SyncSuggestion';
import { OpenVisitCards } from '../../components/visits/OpenVisitCards';
import { VisitTile } from '../../components/visits/VisitTile';
import { useUnsentSubmissionCount } from '../../hooks/submissions/useSubmissions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { joinLabels } from '../../utils/joinLabels';

function getDayPeriod(hour) {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function Greeting({ name }) {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate } = useFormatters();
  const isCompact = useIsCompactLayout();
  const now = useCurrentTime();
  const greeting = t(`common.greeting.${getDayPeriod(now.getHours())}`);
  return (
    <Headline
      variant={isCompact ? 'heading' : 'title'}
      overline={joinLabels(formatPattern(now, 'EEEE'), formatShortDate(now))}
      title={name ? `${greeting},` : `${greeting}.`}
      accent={name && `${name}.`}
    />
  );
}

function ConnectionNotice() {
  const unsentCount = useUnsentSubmissionCount();
  return unsentCount > 0 ? <UnsentNotice count={unsentCount} /> : <OfflineNotice />;
}

function SyncNotice() {
  const command = useVisibleCommand();
  return (
    <>
      {command && <SyncCommandNotice command={command} />}
      {(!command || command.status === 'succeeded') && <SyncAlert />}
    </>
  );
}

export function HomeScreen() {
  const queryClient = useQueryClient();
  const { submissionIndex, sync } = useServices();
  const isCompact = useIsCompactLayout();
  const { account, isSignedIn } = useSession();
  const refresh = () =>
    Promise.all([
      queryClient.invalidateQueries(),
      isSignedIn && submissionIndex.refresh(),
      sync.syncNow(),
    ]);

  return (
    <Screen onRefresh={refresh}>
      <Greeting name={account?.givenName} />
      {isSignedIn ? <ConnectionNotice /> : <BlockedUploadNotice />}
      {isSignedIn && <SyncNotice />}
      <DamageNotices />
      <Column gap={10}>
        {isSignedIn && <OpenVisitCards />}
        {isSignedIn ? <SubmitCard /> : <SessionNotice />}
      </Column>
      <RecordNotices />
      {isSignedIn ? <SignedInAgenda /> : <LocalAgenda />}
      <Column flexDirection={isCompact ? 'column' : 'row'} gap="$sm">
        {isSignedIn && <MailboxTile />}
        <RecordTile />
        {isSignedIn && <VisitTile />}
      </Column>
      <CheckupNotices />
      {isSignedIn && <SyncSuggestion fallback={<MailboxSuggestion />} />}
    </Screen>
  );
}
