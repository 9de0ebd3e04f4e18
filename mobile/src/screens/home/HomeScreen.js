import { useQueryClient } from '@tanstack/react-query';

import { Greeting } from './Greeting';
import { Column } from '../../components/layout';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { useUnsentSubmissionCount } from '../../hooks/queries/useSubmissions';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSession } from '../../hooks/useSession';
import { SessionNotice } from '../auth/SessionNotice';
import { MailboxSuggestion } from '../mailbox/MailboxSuggestion';
import { MailboxTile } from '../mailbox/MailboxTile';
import { RecordTile } from '../record/RecordTile';
import { DueTodaySection } from '../reminders/DueTodaySection';
import { SubmissionNotices } from '../submissions/SubmissionNotices';
import { SubmitCard } from '../submissions/SubmitCard';
import { UnsentNotice } from '../submissions/UnsentNotice';
import { SyncAlert } from '../sync/SyncAlert';
import { SyncSuggestion } from '../sync/SyncSuggestion';
import { OpenVisitCards } from '../visits/OpenVisitCards';
import { VisitTile } from '../visits/VisitTile';

function ConnectionNotice() {
  const unsentCount = useUnsentSubmissionCount();
  return unsentCount > 0 ? <UnsentNotice count={unsentCount} /> : <OfflineNotice />;
}

export function HomeScreen() {
  const queryClient = useQueryClient();
  const isCompact = useIsCompactLayout();
  const { account, isSignedIn } = useSession();
  const canVisitDoctor = isSignedIn && account.telemedEligible;

  return (
    <Screen onRefresh={() => queryClient.invalidateQueries()}>
      <Greeting name={account?.givenName} />
      {isSignedIn && <ConnectionNotice />}
      {isSignedIn && <SyncAlert />}
      <Column gap={10}>
        {canVisitDoctor && <OpenVisitCards />}
        {isSignedIn ? <SubmitCard /> : <SessionNotice />}
        <Column flexDirection={isCompact ? 'column' : 'row'} gap="$sm">
          {isSignedIn && <MailboxTile />}
          <RecordTile />
          {canVisitDoctor && <VisitTile />}
        </Column>
      </Column>
      <DueTodaySection />
      {isSignedIn && (
        <>
          <SubmissionNotices />
          <SyncSuggestion />
          <MailboxSuggestion />
        </>
      )}
    </Screen>
  );
}
