import { ConflictSummary } from './ConflictSummary';
import { ContradictionNotices } from './ContradictionNotices';
import { DuplicatePeopleNotice } from './DuplicatePeopleNotice';
import { MissingPeopleNotices } from './MissingPeopleNotices';
import { RestoredEntryNotices } from './RestoredEntryNotices';
import { UnsupportedEntriesNotice } from './UnsupportedEntriesNotice';
import { useRecordStatus } from '../../hooks/record/useRecord';

/** What in the record needs the user's attention. */
export function RecordNotices() {
  const { isLoaded } = useRecordStatus();
  return (
    <>
      <UnsupportedEntriesNotice />
      <ConflictSummary />
      <ContradictionNotices />
      {isLoaded && <MissingPeopleNotices />}
      {isLoaded && <RestoredEntryNotices />}
      {isLoaded && <DuplicatePeopleNotice />}
    </>
  );
}
