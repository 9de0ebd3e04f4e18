import { ConflictSummary } from './ConflictSummary';
import { UnsupportedEntriesNotice } from './UnsupportedEntriesNotice';

/** What a sync has brought that needs the user's attention. */
export function RecordNotices() {
  return (
    <>
      <UnsupportedEntriesNotice />
      <ConflictSummary />
    </>
  );
}
