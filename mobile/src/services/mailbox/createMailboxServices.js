import { createLiveUpdates } from '../createLiveUpdates';
import { createMailboxService } from './createMailboxService';
import { createReadReceiptQueue } from './createReadReceiptQueue';
import { createStatementService } from './createStatementService';

export function createMailboxServices(dependencies) {
  const liveUpdates = createLiveUpdates(dependencies);
  return {
    liveUpdates,
    mailbox: createMailboxService(dependencies),
    statements: createStatementService(dependencies),
    readReceiptQueue: createReadReceiptQueue({ ...dependencies, liveUpdates }),
  };
}
