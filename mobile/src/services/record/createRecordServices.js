import { createRecordDrafts } from './createRecordDrafts';
import { createRecordService } from './createRecordService';
import { createRecordSharing } from './createRecordSharing';

export function createRecordServices(dependencies) {
  const record = createRecordService(dependencies);
  return {
    record,
    recordDrafts: createRecordDrafts({ ...dependencies, record }),
    recordSharing: createRecordSharing({ ...dependencies, record }),
  };
}
